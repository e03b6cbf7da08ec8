import { describeEachPlatform, launchApp } from './rig';

const settings = { dndStart: '22:00', dndEnd: '07:00' };
const FLIGHT = { id: 'flight', title: 'Flight', targetAt: '2027-01-08T05:30:00.000Z' };

async function openEditor(platform, moment, options) {
  const app = await launchApp(platform, 'moments', { seed: { moments: [moment] }, ...options });
  app.tap(/^Flight, /);
  app.tap('Edit');
  return app;
}

function saveAndReturnToList(app) {
  app.tap('Save');
  app.goBack();
}

describeEachPlatform((platform) => {
  test('"Ring anyway" schedules the target and its early alert inside Do Not Disturb', async () => {
    const app = await openEditor(platform, FLIGHT, { settings });
    expect(app).toShow('Do Not Disturb moves this reminder to 07:00.');
    app.tap(/^Ring anyway/, { role: 'switch' });
    app.tap('Early alerts, None');
    app.tap('1 hour');
    saveAndReturnToList(app);

    expect(app).toShow(/Tomorrow 05:30 · rings in Do Not Disturb, Alerts 1 hour before$/);
    expect(app.device.notifications.listPending()).toMatchObject([
      { at: '2027-01-08T04:30:00.000Z', body: '1 hour left · Today 05:30' },
      { at: FLIGHT.targetAt },
    ]);
  });

  test('choosing a city keeps the typed time and shows both times', async () => {
    const app = await openEditor(platform, { ...FLIGHT, targetAt: '2027-01-12T10:00:00.000Z' });
    app.tap('Time zone, Where I am');
    app.type('City or country', 'osa');
    app.tap('Osaka, Japan · Tokyo time');
    expect(app).toShow(/^Your time, Tue,? 12 Jan 01:00$/);
    saveAndReturnToList(app);

    expect(app).toShow(/12 Jan 10:00 Tokyo time · 01:00 here$/);
    expect(app.device.notifications.listPending()).toMatchObject([
      { at: '2027-01-12T01:00:00.000Z' },
    ]);
  });
});

test('a row shows the time to which Do Not Disturb moves its reminder', async () => {
  const app = await launchApp('ios', 'moments', { settings, seed: { moments: [FLIGHT] } });
  expect(app).toShow(/^Tomorrow 05:30 · rings\sat\s07:00$/);
});

test('choosing Beijing names the zone after Beijing', async () => {
  const app = await openEditor('ios', FLIGHT);
  app.tap('Time zone, Where I am');
  app.type('City or country', 'beijing');
  app.tap('Beijing, China');

  expect(app).toShow('Time zone, Beijing time');
});

test('a fourth early alert is refused', async () => {
  const app = await openEditor('ios', { ...FLIGHT, alertMinutes: [5, 10, 15] });
  app.tap(/^Early alerts, /);
  app.tap('1 hour');

  expect(app).toShow('You can have 3 alerts. Remove one to add another.');
  expect(app).toShow('Early alerts, 15 minutes before, 10 minutes before, 5 minutes before');
});

test('the editor explains a time that daylight saving skips', async () => {
  const moment = { ...FLIGHT, targetAt: '2027-03-14T16:00:00.000Z', timeZone: 'America/New_York' };
  const app = await openEditor('ios', moment);
  app.pickTime('Time', '02:30');

  expect(app).toShow('The clocks go forward and skip 02:30 on this day, so 03:30 is used.');
});

test('a zone that the device does not know is shown as local time', async () => {
  const moments = [{ ...FLIGHT, timeZone: 'Mars/Olympus' }];
  const app = await launchApp('ios', 'moments', { seed: { moments } });
  expect(app).toShow('Tomorrow 05:30');
});
