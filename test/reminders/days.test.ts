import { listBodies, listFireTimes, NIGHT_WINDOW, startDevice, waitForRefresh } from './support';

const TRIP = { title: 'Trip', date: '2027-01-21' };

describe('Day reminders', () => {
  test('each offset fires at 09:00', async () => {
    const device = await startDevice({ seed: { days: [{ ...TRIP, reminderOffsets: [0, 1, 7] }] } });
    expect(await listFireTimes(device)).toEqual([
      '2027-01-14T09:00',
      '2027-01-20T09:00',
      '2027-01-21T09:00',
    ]);
  });

  test('each body gives the count on its delivery date', async () => {
    const device = await startDevice({ seed: { days: [{ ...TRIP, reminderOffsets: [0, 1, 7] }] } });
    expect(await listBodies(device)).toEqual([
      '7 days left · Thursday 21 January',
      '1 day left · Thursday 21 January',
      'Today · Thursday 21 January',
    ]);
  });

  test.each([
    ['a past offset is skipped', { reminderOffsets: [0, 30] }, ['2027-01-21T09:00']],
    ['a duplicate offset fires once', { reminderOffsets: [0, 0] }, ['2027-01-21T09:00']],
    ['no offsets means no reminder', { reminderOffsets: [] }, []],
    ['a past Day has no reminder', { date: '2026-01-21' }, []],
    [
      'a warning in months falls on the last day of a shorter month',
      { date: '2027-08-31', reminderOffsets: [], reminderMonths: [6, 12] },
      ['2027-02-28T09:00'],
    ],
  ])('%s', async (_title, fields, expected) => {
    const device = await startDevice({ seed: { days: [{ ...TRIP, ...fields }] } });
    expect(await listFireTimes(device)).toEqual(expected);
  });

  test.each([
    [
      'a monthly Day falls on the last day of a shorter month',
      { date: '2026-10-31', repeat: 'monthly' },
      ['2027-01-31T09:00', '2027-02-28T09:00'],
    ],
    [
      'a lunar Day follows the lunar calendar',
      { date: '2026-02-17', repeat: 'yearly', isLunar: true, lunarMonth: 1, lunarDay: 1 },
      ['2027-02-06T09:00', '2028-01-26T09:00'],
    ],
  ])('%s', async (_title, fields, expected) => {
    const device = await startDevice({ seed: { days: [{ ...TRIP, ...fields }] } });
    expect((await listFireTimes(device)).slice(0, 2)).toEqual(expected);
  });

  test('an offset longer than the period of the repeat fires', async () => {
    const days = [{ ...TRIP, date: '2027-01-01', repeat: 'weekly', reminderOffsets: [30] }];
    const device = await startDevice({ seed: { days } });
    expect((await listBodies(device))[0]).toBe('30 days left · Friday 12 February');
  });

  test.each([
    ['birthday', 'Mum turns 65'],
    ['memorial', 'Mum · 65 years on'],
    ['holiday', 'Mum'],
  ])('a %s is titled "%s"', async (occasion, title) => {
    const days = [{ title: 'Mum', date: '1962-05-09', repeat: 'yearly', occasion }];
    const device = await startDevice({ seed: { days } });
    expect((await device.reminders.listUpcoming())[0]).toMatchObject({ title });
  });

  test('changing the reminder time moves pending reminders', async () => {
    const device = await startDevice({ seed: { days: [TRIP] } });
    await device.settings.update({ dayReminderTime: '18:30' });
    await waitForRefresh(device);
    expect(await listFireTimes(device)).toEqual(['2027-01-21T18:30']);
  });

  test('in New York, a reminder fires on the local date that it names', async () => {
    const device = await startDevice({ zone: 'America/New_York', seed: { days: [TRIP] } });
    expect(await device.reminders.listUpcoming()).toMatchObject([
      { fireAt: Date.parse('2027-01-21T09:00-05:00'), body: 'Today · Thursday 21 January' },
    ]);
  });

  test('changing the language rewrites pending reminders', async () => {
    const device = await startDevice({ seed: { days: [{ ...TRIP, reminderOffsets: [3] }] } });
    await device.settings.update({ language: 'zh' });
    await waitForRefresh(device);
    expect(await listBodies(device)).toEqual([expect.stringMatching(/^还有 3 天 · 1月21日/)]);
  });

  test('items on the last supported date are scheduled', async () => {
    const device = await startDevice({
      settings: { ...NIGHT_WINDOW, dayReminderTime: '23:00' },
      seed: {
        days: [{ title: 'Day', date: '9999-12-31', repeat: 'yearly', remindMilestones: true }],
        moments: [{ title: 'Moment', targetAt: '9999-12-31T23:00:00.000Z' }],
        goals: [{ title: 'Goal', startDate: '9999-12-31', reminderTime: '23:00' }],
      },
    });
    expect(await listFireTimes(device)).toEqual(Array(3).fill('9999-12-31T23:00'));
  });
});

describe('milestone reminders', () => {
  const TOGETHER = { title: 'Together', date: '2026-10-01', remindMilestones: true };

  test('fire on the dates when the count reaches the next two milestones', async () => {
    const device = await startDevice({ seed: { days: [TOGETHER] } });
    expect(await device.reminders.listUpcoming()).toMatchObject([
      { fireAt: Date.parse('2027-01-09T09:00Z'), body: '100 days today' },
      { fireAt: Date.parse('2027-10-01T09:00Z'), body: '1 year today' },
    ]);
  });

  test('need no reminder offsets', async () => {
    const device = await startDevice({ seed: { days: [{ ...TOGETHER, reminderOffsets: [] }] } });
    expect(await listBodies(device)).toContain('100 days today');
  });

  test('say "yesterday" when moved past midnight', async () => {
    const device = await startDevice({
      settings: { ...NIGHT_WINDOW, dayReminderTime: '23:00' },
      seed: { days: [TOGETHER] },
    });
    expect((await listBodies(device))[0]).toBe('Reached 100 days yesterday');
  });

  test('count toward the limit of 60', async () => {
    const device = await startDevice({ seed: { days: Array(35).fill(TOGETHER) } });
    expect(await listFireTimes(device)).toHaveLength(60);
  });
});
