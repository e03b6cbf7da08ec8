import { deriveHolidayId } from '@/services/holidays/add';

import { describeEachPlatform, installApp, launchApp } from './rig';

describeEachPlatform((platform) => {
  test('holidays checked in several groups are added together', async () => {
    const app = await launchApp(platform, 'days');
    app.tap('More holidays');
    app.tap(/^Mothering Sunday, .*UK, Ireland/);
    app.tap('Chinese');
    app.tap(/^Spring Festival, /);
    app.tap('Solar terms');
    app.tap(/^Qingming, /);
    app.tap('Add 3');

    expect(app).toShow(/^Spring Festival, 30 days left/);
    expect(app).toShow(/^Mothering Sunday, 59 days left/);
    expect(app).toShow(/^Qingming, 88 days left/);
  });

  test("one tap adds a starter that suits the device's region", async () => {
    const app = await installApp(platform, { now: '2027-11-01T12:00:00Z' });
    app.device.system.locale = { languageTag: 'en-US', regionCode: 'US' };
    app.open('days');
    app.tap('Thanksgiving, 24 days');

    expect(app).toShow(/^Thanksgiving, 24 days left/);
  });
});

test('an added holiday cannot be added again', async () => {
  const app = await launchApp('ios', 'days');
  app.tap(/^Valentine's Day/);
  app.tap('More');
  app.tap('Holidays');

  expect(app.getState(/^Valentine's Day, .*Added/)).toMatchObject({
    checked: true,
    disabled: true,
  });
});

test('a holiday keeps its rule after an edit', async () => {
  const app = await launchApp('ios', 'days');
  app.tap(/^Mothering Sunday/);
  app.longPress(/^Mothering Sunday/);
  app.tap('Edit');
  app.type('Title', 'Call Mum');
  app.tap('Save');
  app.skipTo('2028-03-16T12:00:00Z');

  expect(app).toShow(/^Call Mum, 10 days left/);
});

test("a holiday's editor shows its next date, not that of the placeholder year", async () => {
  const app = await launchApp('ios', 'days');
  app.tap(/^Mothering Sunday/);
  app.longPress(/^Mothering Sunday/);
  app.tap('Edit');
  app.tap('Date, 7 March');

  expect(app).toShow(/^Sunday,? 7 March 2027/);
});

test('the list does not reveal a holiday in the locked Archive', async () => {
  const days = [
    { id: deriveHolidayId('easter'), title: 'Easter', date: '2026-04-05', state: 'archived' },
  ];
  const app = await launchApp('ios', 'holidays', {
    seed: { days },
    settings: { archiveLock: true },
  });

  expect(app.getState(/^Easter, /).checked).toBe(false);
});

test('"My birthday" needs only a date', async () => {
  const app = await launchApp('ios', 'days');
  app.tap('My birthday');
  app.type('Or type a date', '17 Jan 1990');
  app.tap('Save');

  expect(app).toShow(/^My birthday, 10 days left, .*turns\s37/);
});

test("the Archive does not give a movable holiday the placeholder year's date", async () => {
  const holiday = { repeat: 'yearly', yearKnown: false, state: 'archived' };
  const days = [
    { ...holiday, title: 'Easter', date: '2000-04-23', repeatOn: 'easter' },
    { ...holiday, title: 'Christmas', date: '2000-12-25' },
  ];
  const app = await launchApp('ios', 'archive', { seed: { days } });

  expect(app).toShow('Easter, Day');
  expect(app).toShow('Christmas, Day · 25 Dec');
});
