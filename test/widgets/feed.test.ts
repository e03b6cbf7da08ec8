import fc from 'fast-check';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { ACCENTS } from '@/constants/tokens';
import { addDays } from '@/domain/calendar/iso-date';
import { instantAt, isoInstant } from '@/domain/calendar/local-time';
import { countDay } from '@/domain/days/count';
import { summarizeGoal } from '@/domain/goals/summary';
import { readSortedDays } from '@/services/days/list';
import { setCheckIn } from '@/services/goals/check-ins';
import { readActiveHistories } from '@/services/goals/summaries';
import { formatStreak } from '@/services/goals/wording';
import { moveItem } from '@/services/items/move';
import { countText } from '@/services/language/wording';
import { anyInstant, anyZoneName } from '@/test/support/arbitraries';
import { createSeededPhone } from '@/test/support/phone';
import { addLunarFields } from '@/test/support/records';

import {
  buildIosTimeline,
  createDays,
  getContentAt,
  ONE_OF_EACH,
  READ,
  READ_STREAK,
  refreshAllWidgets,
  TEA,
  TRIP,
} from './support';

const listTitles = ({ entries }) => entries[0].content.items.map(({ title }) => title);
const getFirstItem = (timeline, instant) => getContentAt(timeline, instant).items[0];

describe('with the app closed', () => {
  test.each([
    ['2027-01-07T23:59Z', '10 days left'],
    ['2027-01-08T00:01Z', '9 days left'],
    ['2027-01-17T00:00Z', 'Today'],
    ['2027-01-18T00:01Z', '1 day since'],
    ['2027-03-08T23:59Z', '50 days since'],
    ['2027-03-09T00:00Z', '17 Jan 2027'],
  ])('at %s a Day reads "%s"', async (instant, valueText) => {
    const timeline = await buildIosTimeline(
      'DaysWidget',
      { days: [TRIP] },
      { now: '2027-01-07T22:00Z' },
    );
    expect(getFirstItem(timeline, instant)).toMatchObject({
      id: 'trip',
      kind: 'day',
      title: 'Trip',
      valueText,
      targetISO: '2027-01-17',
    });
  });

  test.each([
    ['2027-01-07T23:59Z', true, '3'],
    ['2027-01-08T00:01Z', false, '3'],
    ['2027-01-09T00:01Z', false, '0'],
  ])('at %s a Goal has isChecked %s and streak %s', async (instant, isChecked, figure) => {
    const timeline = await buildIosTimeline('GoalsWidget', READ_STREAK);
    expect(getFirstItem(timeline, instant)).toMatchObject({ isChecked, figure });
  });

  test('a Moment reads "Reached" from the second of its target', async () => {
    const timeline = await buildIosTimeline('MomentsWidget', { moments: [TEA] });
    expect(getFirstItem(timeline, '2027-01-07T15:29:59Z').valueText).toBe('Today 15:30');
    expect(getFirstItem(timeline, '2027-01-07T15:30:00Z').valueText).toBe('Reached');
  });

  test('the fallback starts at the 61st Moment target', async () => {
    const moments = Array.from({ length: 70 }, (_, index) => ({
      title: 'Lap',
      targetAt: isoInstant(Date.parse(TEA.targetAt) + index * MINUTE_MS),
    }));
    const { fallback } = await buildIosTimeline('MomentsWidget', { moments });
    expect(isoInstant(fallback.startsAt)).toBe(moments[60].targetAt);
  });

  test('widget and list agree on each of the next 60 days', async () => {
    const anyDay = fc.record({
      offset: fc.oneof(fc.integer({ min: -70, max: 70 }), fc.integer({ min: -800, max: 800 })),
      repeat: fc.constantFrom('none', 'monthly', 'yearly'),
      isLunar: fc.boolean(),
      pinned: fc.boolean(),
    });
    const anyCase = fc.record({
      now: anyInstant.map(isoInstant),
      zone: anyZoneName,
      days: fc.array(anyDay, { minLength: 1, maxLength: 30, size: 'max' }),
      checkInOffsets: fc.uniqueArray(fc.integer({ min: -10, max: 1 })),
    });

    function buildDay({ offset, ...fields }, today) {
      return addLunarFields({ ...fields, title: 'Day', date: addDays(today, offset) });
    }

    async function readListTexts({ library, language }, today) {
      const { entries } = await readSortedDays(library, { sort: 'soonest', today });
      const [history] = await readActiveHistories(library, today);
      return [
        ...entries
          .slice(0, 6)
          .map(({ day }) => [day.id, countText(language(), countDay(day, today))]),
        ['read', formatStreak(language(), summarizeGoal(history, today))],
      ];
    }

    function getWidgetTexts({ DaysWidget, GoalsWidget }, instant) {
      return [DaysWidget, GoalsWidget]
        .flatMap((timeline) => getContentAt(timeline, instant).items)
        .map(({ id, valueText }) => [id, valueText]);
    }

    const property = fc.asyncProperty(anyCase, async ({ now, zone, days, checkInOffsets }) => {
      const device = await createSeededPhone({}, { now, zone });
      const today = device.time.today();
      await device.seed({
        days: days.map((day) => buildDay(day, today)),
        goals: [{ ...READ, startDate: addDays(today, -10) }],
        checkIns: checkInOffsets.map((offset) => ({ goalId: 'read', day: addDays(today, offset) })),
      });
      device.ports.lifecycle.become('background');
      await refreshAllWidgets(device);
      for (let offset = 1; offset <= 60; offset++) {
        const date = addDays(today, offset);
        const expected = await readListTexts(device, date);
        for (const time of ['00:00', '23:59']) {
          const instant = instantAt(date, time, device.time.zone);
          expect(getWidgetTexts(device.ports.widgetHost.timelines, instant)).toEqual(expected);
        }
      }
    });
    await fc.assert(property, { numRuns: 12 });
  });
});

describe('the snapshot', () => {
  test('holds only the 6 rows of a large iOS widget', async () => {
    const { entries } = await buildIosTimeline('DaysWidget', { days: createDays(25) });
    expect(entries[0].content.items).toHaveLength(6);
  });

  test('counts the omitted items in the total', async () => {
    const { entries } = await buildIosTimeline('DaysWidget', { days: createDays(25) });
    expect(entries[0].content.totalCount).toBe(25);
  });

  test('lists upcoming Moments before reached ones', async () => {
    const moments = [{ title: 'Breakfast', targetAt: '2027-01-07T08:00:00.000Z' }, TEA];
    expect(listTitles(await buildIosTimeline('MomentsWidget', { moments }))).toEqual([
      'Tea',
      'Breakfast',
    ]);
  });

  test('excludes a Goal that has not started from the progress', async () => {
    const goals = [READ, { title: 'Run' }, { title: 'Swim', startDate: '2027-06-01' }];
    const { entries } = await buildIosTimeline('GoalsWidget', { ...READ_STREAK, goals });
    expect(entries[0].content.subtitle).toBe('1 of 2 today');
  });

  test('of All Overview has upcoming items and due Goals, in chronological order', async () => {
    const timeline = await buildIosTimeline('OverviewWidget', {
      days: [
        { ...TRIP, pinned: true },
        { title: 'Birthday', date: '2027-01-07' },
        { title: 'Past', date: '2020-01-01' },
      ],
      moments: [TEA, { title: 'Reached', targetAt: '2027-01-07T08:00:00.000Z' }],
      goals: [READ, { title: 'Run' }],
      checkIns: READ_STREAK.checkIns,
    });
    expect(listTitles(timeline)).toEqual(['Birthday', 'Tea', 'Read', 'Run', 'Trip']);
  });

  test('of All Overview lists at most two Goals before later items', async () => {
    const goals = ['Read', 'Run', 'Swim'].map((title) => ({ title }));
    const timeline = await buildIosTimeline('OverviewWidget', { days: [TRIP], goals });
    expect(listTitles(timeline)).toEqual(['Read', 'Run', 'Trip', 'Swim']);
  });

  test.each([
    ['archived items', { title: 'Secret', state: 'archived' }],
    [
      'trashed items',
      { title: 'Secret', state: 'trashed', trashedFrom: 'active', trashedAt: TEA.targetAt },
    ],
    ['notes', { note: 'Secret' }],
  ])('never contains %s', async (_, fields) => {
    const device = await createSeededPhone({
      days: [{ ...TRIP, ...fields }],
      moments: [{ ...TEA, ...fields }],
      goals: [{ ...READ, ...fields }],
    });
    await refreshAllWidgets(device);
    const { timelines } = device.ports.widgetHost;
    expect(Object.keys(timelines)).toHaveLength(4);
    expect(JSON.stringify(timelines)).not.toContain('Secret');
  });
});

describe('the running service', () => {
  async function startDevice() {
    const device = await createSeededPhone(ONE_OF_EACH);
    // While inactive, a refresh is still debounced but does not yield to real timers.
    device.ports.lifecycle.become('inactive');
    device.time.watch();
    device.widgets.start();
    await waitForRefresh(device);
    device.ports.widgetHost.publishedNames.length = 0;
    return device;
  }

  const waitForRefresh = (device) => device.ports.clock.advance(SECOND_MS);
  const getDaysContent = (device) =>
    device.ports.widgetHost.timelines.DaysWidget.entries[0].content;

  test('builds nothing in the frames after a tap', async () => {
    const device = await startDevice();
    await setCheckIn(device, 'read', '2027-01-07', true);
    await device.ports.clock.advance(500);
    expect(device.ports.widgetHost.publishedNames).toEqual([]);
  });

  test('rebuilds only Goals and All Overview after a check-in', async () => {
    const device = await startDevice();
    await setCheckIn(device, 'read', '2027-01-07', true);
    await waitForRefresh(device);
    expect(device.ports.widgetHost.publishedNames).toEqual(['GoalsWidget', 'OverviewWidget']);
  });

  test('removes an item once it is archived', async () => {
    const device = await startDevice();
    await moveItem(device, { kind: 'day', id: 'trip' }, 'archive');
    await waitForRefresh(device);
    expect(JSON.stringify(device.ports.widgetHost.timelines)).not.toContain('Trip');
  });

  test('follows the time zone', async () => {
    const device = await startDevice();
    device.ports.clock.setZone('Pacific/Kiritimati');
    await waitForRefresh(device);
    expect(getDaysContent(device).items[0].valueText).toBe('9 days left');
  });

  test('follows the language', async () => {
    const device = await startDevice();
    await device.settings.update({ language: 'zh' });
    await waitForRefresh(device);
    expect(getDaysContent(device).items[0].valueText).toBe('还有 10 天');
  });

  test('follows the accent', async () => {
    const device = await startDevice();
    await device.settings.update({ accent: ACCENTS[3].light });
    await waitForRefresh(device);
    expect(getDaysContent(device).palettes.dark.accent).toBe(ACCENTS[3].dark);
  });

  test('reports a failure of the host', async () => {
    const device = await startDevice();
    const problems = [];
    device.events.on('problem', ({ title }) => problems.push(title));
    device.ports.widgetHost.publishTimeline = () => Promise.reject(new Error('No app group.'));
    await device.widgets.refresh('DaysWidget');
    expect(problems).toEqual(['widgets.updateFailed']);
  });
});
