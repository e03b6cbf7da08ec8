import { addDays, getIsoWeekday } from '@/domain/calendar/iso-date';

import { describeEachPlatform, launchApp } from './rig';

// Today is Thursday 7 January 2027.
const GYM_RULE = { kind: 'weekdays', weekdays: [1, 3, 5] };
const WATER_RULE = { kind: 'daily', target: 8 };

function listDays(lastDay, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDay, index + 1 - dayCount));
}

function buildSeed(title, rule, days, fields = {}) {
  const from = days[0] ?? '2027-01-07';
  return {
    goals: [{ id: 'goal', title, startDate: from, schedules: [{ ...rule, from }], ...fields }],
    checkIns: days.map((day) => ({ goalId: 'goal', day, amount: rule.target ?? null })),
  };
}

const buildDailySeed = (days, fields?) => buildSeed('Read', { kind: 'daily' }, days, fields);
const GYM_DAYS = listDays('2027-01-06', 210).filter((day) =>
  GYM_RULE.weekdays.includes(getIsoWeekday(day)),
);
const hasConfetti = (app) =>
  app.listVisibleNodes().some(({ props }) => props.testID === 'confetti');

function listTitlesFromTop(app, titles) {
  const getTop = (title) => app.getBounds(new RegExp(`^${title}, `)).y;
  return [...titles].sort((first, second) => getTop(first) - getTop(second));
}

describeEachPlatform((platform) => {
  test('gym: choosing weekdays for all history makes seven months one streak', async () => {
    const seed = buildSeed('Gym', { kind: 'daily' }, GYM_DAYS);
    const app = await launchApp(platform, 'goals/goal', { seed });
    expect(app).toShow('1 best streak');

    for (const label of ['Edit', 'Some days', 'Monday', 'Wednesday', 'Friday', 'Save'])
      app.tap(label);
    app.tap(/^To all history/);
    expect(app).toShow('90 best streak');
    expect(app).toShow('100% last 30 days');
    expect(app).toShow('Next on Friday');

    app.goBack();
    expect(app).toShow('Not due today');
    expect(app).toShow(/^Gym, 90 in a row.*Mon, Wed, Fri/);
  });

  test('water: a tap adds one, and the amount can be corrected', async () => {
    const app = await launchApp(platform, 'goals');
    app.tap('Add a goal');
    app.type('Title', 'Water');
    app.tap('Count an amount');
    app.type('Amount a day', '8');
    app.type('Unit', 'glasses');
    app.tap('Save');
    for (let count = 0; count < 3; count++) app.tap(/^Add one: Water/);
    expect(app).toShow(/^Water, 0 day streak.*3 of 8 glasses/);

    app.longPress(/^Water, /);
    app.tap('Amount, note or skip');
    app.type('Amount', '8,5');
    app.tap('Save');
    expect(app).toShow(/^Water, 1 day streak.*8\.5 of 8 glasses/);
  });

  test('dragging a Goal changes the order of the list', async () => {
    const goals = ['Read', 'Run', 'Swim'].map((title, sortIndex) => ({ title, sortIndex }));
    const app = await launchApp(platform, 'goals', { seed: { goals } });
    app.drag({ testID: 'drag-handle' }, { y: 100, holdMs: 100 });

    expect(listTitlesFromTop(app, ['Read', 'Run', 'Swim'])).toEqual(['Run', 'Read', 'Swim']);
  });

  test('sick week: a pause keeps the streak and sends no reminder', async () => {
    const seed = buildDailySeed(listDays('2027-01-06', 210), { reminderTime: '21:00' });
    const app = await launchApp(platform, 'goals/goal', { seed });
    app.tap('Pause');
    app.skipTo('2027-01-14T12:00:00Z');
    app.tap('Resume');
    app.skipTo('2027-01-14T21:30:00Z');
    app.tap('Check in: Read');

    expect(app).toShow('211 best streak');
    expect(app.device.notifications.delivered).toMatchObject([{ at: '2027-01-14T21:00:00.000Z' }]);
  });
});

test('an empty weekday list and a target of zero each get an error', async () => {
  const app = await launchApp('android', 'goals/new');
  app.type('Title', 'Gym');
  for (const label of ['Some days', 'Count an amount']) app.tap(label);
  app.type('Amount a day', '0');
  app.tap('Save');

  expect(app).toShow('Pick at least one day');
  expect(app).toShow('Use a number above 0');
});

test('cancelling the question about history keeps the editor open', async () => {
  const app = await launchApp('android', 'goals/goal', { seed: buildDailySeed(['2027-01-06']) });
  for (const label of ['Edit', 'Times a week', 'One more', 'Save', 'Cancel']) app.tap(label);
  expect(app).toShow('Edit goal');

  for (const label of ['Save', /^From today/]) app.tap(label);
  expect(app).toShow('4 times a week');
});

test('"From today" keeps the backfilled streak of a Goal created today', async () => {
  const seed = buildSeed('Gym', GYM_RULE, GYM_DAYS.slice(-3));
  seed.goals[0].schedules[0].from = '2027-01-07';
  const app = await launchApp('android', 'goals/goal', { seed });
  for (const label of ['Edit', 'Every day', 'Save', /^From today/]) app.tap(label);

  expect(app).toShow('3 best streak');
});

test('a check-in after midnight can be counted for yesterday', async () => {
  const seed = buildDailySeed(listDays('2027-01-05', 5));
  const app = await launchApp('android', 'goals', { seed, now: '2027-01-07T00:30:00Z' });
  app.tap('Check in: Read');
  app.tap('Count it for yesterday');

  expect(app).toShow(/^Read, 6 day streak, Not checked in today/);
});

test("the row's menu checks in yesterday", async () => {
  const app = await launchApp('android', 'goals', { seed: buildDailySeed(['2027-01-05']) });
  app.longPress(/^Read, /);
  app.tap('Check in yesterday');

  expect(app).toShow(/^Read, 2 day streak/);
});

test('a skipped Goal stays in place when it is tapped', async () => {
  const app = await launchApp('android', 'goals', { seed: buildDailySeed(['2027-01-06']) });
  app.longPress(/^Read, /);
  app.tap('Skip today');
  app.tap('Check in: Read');

  expect(app).toShow(/^Read, 2 day streak/);
  expect(app).toShow('Not due today');
});

test('a past day takes a skip and a note, which Search finds', async () => {
  const seed = buildDailySeed(['2027-01-04', '2027-01-06']);
  const app = await launchApp('android', 'goals/goal', { seed });
  for (const label of ['Note or skip', /, 5 January 2027/, 'Skipped']) app.tap(label);
  app.type('Note', 'Fever');
  app.tap('Save');
  expect(app).toShow('2 best streak');
  expect(app).toShow(/5 January 2027, Skipped, Has a note/);

  app.open('search');
  app.type('Search', 'fever');
  app.tap(/Fever/);
  expect(app.getInputText('Note')).toBe('Fever');
});

test('Undo restores an amount that a tap in the heatmap cleared', async () => {
  const seed = buildSeed('Water', WATER_RULE, ['2027-01-06']);
  seed.checkIns[0].amount = 12.5;
  const app = await launchApp('android', 'goals/goal', { seed });
  app.tap(/, 6 January 2027/);
  app.tap('Undo');

  expect(app).toShow(/6 January 2027, 12\.5 of 8/);
});

test('Undo restores a skip that a tap in the heatmap replaced', async () => {
  const seed = {
    ...buildDailySeed(['2027-01-06']),
    checkIns: [{ goalId: 'goal', day: '2027-01-06', isSkipped: true }],
  };
  const app = await launchApp('android', 'goals/goal', { seed });
  app.tap(/, 6 January 2027/);
  app.tap('Undo');

  expect(app).toShow(/6 January 2027, Skipped/);
});

test('a Goal that starts next month cannot be checked yet', async () => {
  const seed = buildDailySeed([], { startDate: '2027-02-01' });
  const app = await launchApp('android', 'goals', { seed });

  expect(app.getState('Check in: Read').disabled).toBe(true);
});

test('a Goal dragged past "Not due today" becomes the last due Goal', async () => {
  const schedules = [{ ...GYM_RULE, from: '2027-01-01' }];
  const goals = [
    { title: 'Gym', sortIndex: 0, schedules },
    { title: 'Read', sortIndex: 1 },
    { title: 'Run', sortIndex: 2 },
  ];
  const app = await launchApp('android', 'goals', { seed: { goals } });
  app.drag({ testID: 'drag-handle' }, { y: 300, holdMs: 100 });

  expect(listTitlesFromTop(app, ['Gym', 'Read', 'Run'])).toEqual(['Run', 'Read', 'Gym']);
});

test("the row's menu moves a Goal without a drag", async () => {
  const goals = ['Read', 'Run'].map((title, sortIndex) => ({ title, sortIndex }));
  const app = await launchApp('android', 'goals', { seed: { goals } });
  app.longPress(/^Read, /);
  app.tap('Move down');

  expect(listTitlesFromTop(app, ['Read', 'Run'])).toEqual(['Run', 'Read']);
});

test("only the day's last check-in is celebrated", async () => {
  const goals = [{ title: 'Read' }, { title: 'Run' }];
  const app = await launchApp('android', 'goals', { seed: { goals } });
  app.tap('Check in: Read');
  expect(hasConfetti(app)).toBe(false);

  app.tap('Check in: Run');
  expect(hasConfetti(app)).toBe(true);
});

test('Battery Saver turns the celebration off', async () => {
  const app = await launchApp('android', 'goals', {
    seed: buildDailySeed([]),
    settings: { batterySaver: true },
  });
  app.tap('Check in: Read');

  expect(hasConfetti(app)).toBe(false);
});
