import { describeEachPlatform, launchApp } from './rig';

const CONFETTI = { testID: 'confetti' };
const OFFER = "Add today's memory";
const mum = { id: 'mum', title: 'Mum', date: '1962-01-07', repeat: 'yearly', occasion: 'birthday' };
const mia = { id: 'mia', title: 'Mia was born', date: '2026-10-19', occasion: 'birthday' };
const laugh = { id: 'laugh', date: '2027-01-07', text: 'First laugh', dayId: 'mia' };
const MIA_LINK = 'Mia was born · 11 weeks 3 days';

async function openMum(fields = {}, settings = {}) {
  const app = await launchApp('ios', 'days', { seed: { days: [{ ...mum, ...fields }] }, settings });
  app.tap(/^Mum, /);
  return app;
}

describe('the day arrives', () => {
  test('its detail celebrates once', async () => {
    const app = await openMum();
    expect(app.findAll(CONFETTI)).toHaveLength(1);

    app.relaunch('days');
    app.tap(/^Mum, /);
    expect(app.findAll(CONFETTI)).toHaveLength(0);
  });

  test.each([
    ['for a memorial', { occasion: 'memorial' }, {}],
    ['under Battery Saver', {}, { batterySaver: true }],
  ])('there is an offer but no confetti %s', async (_name, fields, settings) => {
    const app = await openMum(fields, settings);

    expect(app).toShow(OFFER);
    expect(app.findAll(CONFETTI)).toHaveLength(0);
  });

  test('Qingming has no confetti', async () => {
    const qingming = {
      title: 'Qingming',
      date: '2000-04-04',
      occasion: 'holiday',
      repeat: 'yearly',
      repeatOn: 'solarTerm',
    };
    const app = await launchApp('android', 'days', {
      seed: { days: [qingming] },
      now: '2027-04-05T12:00:00Z',
    });
    app.tap('Today: Qingming');

    expect(app).toShow('Total, Today');
    expect(app.findAll(CONFETTI)).toHaveLength(0);
  });

  test("day 100 is still offered after that date's unlinked entry", async () => {
    const seed = { days: [{ ...mia, date: '2026-09-29' }], entries: [{ ...laugh, dayId: null }] };

    expect(await launchApp('android', 'days/mia', { seed })).toShow(OFFER);
  });

  test('a monthly Day has no offer', async () => {
    const app = await openMum({ repeat: 'monthly' });

    expect(app).toShow('Total, Today');
    expect(app).not.toShow(OFFER);
  });
});

describe('a linked memory', () => {
  test('is linked in its editor', async () => {
    const app = await launchApp('ios', 'entries/new', { seed: { days: [mum, mia] } });
    app.type('Memory', 'First laugh');
    for (const label of ['Link to a day, None', /^Mia was born, /, 'Save']) app.tap(label);

    expect(app).toShow(MIA_LINK);
  });

  test('counts from the nearest occurrence of a monthly Day', async () => {
    const days = [{ id: 'club', title: 'Book club', date: '2026-01-06', repeat: 'monthly' }];
    const seed = { days, entries: [{ ...laugh, dayId: 'club' }] };

    expect(await launchApp('android', 'entries/laugh', { seed })).toShow('Book club · 1 day after');
  });

  test('keeps its link in a draft', async () => {
    const app = await launchApp('ios', 'entries/laugh/edit', {
      seed: { days: [mum, mia], entries: [laugh] },
    });
    for (const label of ['Link to a day, Mia was born', /^Mum, /]) app.tap(label);
    app.relaunch('entries/laugh/edit');

    expect(app).toShow('Link to a day, Mum');
  });

  test('opens its Day, and Back returns to the memory', async () => {
    const app = await launchApp('ios', 'days/mia', { seed: { days: [mia], entries: [laugh] } });
    app.tap('7 Jan 2027 · 11 weeks 3 days, First laugh');
    app.tap(MIA_LINK);
    expect(app).toShow('Total, 80 days');

    app.goBack();
    expect(app).toShow(MIA_LINK);
  });

  test('hides an archived Day, and keeps the link through an edit', async () => {
    const app = await launchApp('ios', 'days/mia', {
      seed: { days: [mum, mia], entries: [laugh] },
    });
    app.tap('Archive');
    app.relaunch('entries/laugh');
    expect(app).not.toShow(/Mia/);
    app.tap('Edit');
    expect(app).toShow('Link to a day, None');
    app.type('Memory', 'First giggle');
    app.tap('Save');
    app.open('items/day/mia');
    app.tap('Unarchive');
    app.open('entries/laugh');

    expect(app).toShow(MIA_LINK);
  });
});

describeEachPlatform((platform) => {
  test('one birthday through three years: reminder, Today, memory and detail', async () => {
    const days = [{ ...mum, date: '1962-01-09' }];
    const app = await launchApp(platform, 'days', { seed: { days } });
    const readYears = () => app.readLabels().filter((label) => /^\d{4} · .*, /.test(label));
    function leaveUntil(instant) {
      app.leave();
      app.skipTo(instant);
    }
    function addMemory(offer, text) {
      app.tap(offer);
      app.type('Memory', text);
      app.tap('Save');
      expect(app).not.toShow(offer);
    }

    leaveUntil('2027-01-09T09:00:00Z');
    app.openNotification('Mum turns 65');
    addMemory(OFFER, 'Noodles');
    app.goBack();
    expect(app).toShow('Today: Mum turns 65');

    leaveUntil('2028-01-09T09:00:00Z');
    app.openNotification('Mum turns 66');
    expect(readYears()).toEqual(['2027 · turned 65, Noodles']);
    app.goBack();
    expect(app).toShow('Today: Mum turns 66');
    expect(app).toShow('1 year ago, Noodles');
    addMemory(`${OFFER}, Mum`, 'Mahjong');

    leaveUntil('2029-01-12T20:00:00Z');
    app.open();
    addMemory('Add a memory: Mum', 'The coast');
    app.tap(/^Mum, /);
    expect(readYears()).toEqual([
      '2029 · turned 67, The coast',
      '2028 · turned 66, Mahjong',
      '2027 · turned 65, Noodles',
    ]);
  });
});
