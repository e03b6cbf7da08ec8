import fc from 'fast-check';

import { DAY_MS } from '@/constants/time';
import { addDays, dayOrdinal } from '@/domain/calendar/iso-date';
import { isoInstant, localTime } from '@/domain/calendar/local-time';
import { createHistory } from '@/domain/goals/history';
import { DEFAULT_DAY, getGoalDefaults } from '@/domain/records/defaults';
import { buildPlan, omitDistantDays } from '@/domain/reminders/plan';
import { anyInstant, anyZoneName, zoneNamed } from '@/test/support/arbitraries';

const anyTime = fc
  .integer({ min: 0, max: 47 })
  .map((halfHours) => isoInstant(halfHours * 1_800_000).slice(11, 16));
const anyState = fc.constantFrom('active', 'active', 'archived', 'trashed');
// The days before daylight-saving changes in the zones of `anyZoneName`.
const anyTransitionEve = fc
  .constantFrom('03-13', '03-27', '04-03', '09-04', '10-02', '10-30', '11-06')
  .map((monthAndDay) => Date.parse(`2027-${monthAndDay}`));

const anyDay = fc.record({
  state: anyState,
  daysAhead: fc.integer({ min: -120, max: 60 }),
  repeat: fc.constantFrom('none', 'monthly', 'yearly'),
  reminderOffsets: fc.array(fc.integer({ min: 0, max: 30 })),
  remindMilestones: fc.boolean(),
});
const anyMoment = fc.record({
  state: anyState,
  msAhead: fc.integer({ min: -DAY_MS, max: 3 * DAY_MS }),
  alertMinutes: fc.array(fc.constantFrom(5, 60, 1440), { maxLength: 3 }),
});
const anyGoal = fc.record({
  state: anyState,
  reminderTime: fc.option(anyTime),
  checkedOffsets: fc.subarray([-1, 0, 1]),
});

const anyScenario = fc
  .record({
    now: fc.oneof(anyInstant, anyTransitionEve),
    zoneName: anyZoneName,
    settings: fc.record({
      notificationsOn: fc.constant(true),
      dayReminderTime: anyTime,
      dndStart: anyTime,
      dndEnd: anyTime,
    }),
    days: fc.array(anyDay, { maxLength: 20, size: 'max' }),
    moments: fc.array(anyMoment),
    goals: fc.array(anyGoal),
  })
  .map(({ now, zoneName, settings, days, moments, goals }) => {
    const zone = zoneNamed(zoneName);
    const today = localTime(now, zone).date;
    const records = {
      days: days.map((day, index) => ({
        ...DEFAULT_DAY,
        ...day,
        id: `day${index}`,
        date: addDays(today, day.daysAhead),
      })),
      moments: moments.map((moment, index) => ({
        ...moment,
        id: `moment${index}`,
        targetAt: isoInstant(now + moment.msAhead),
      })),
      goalHistories: goals.map((goal, index) =>
        createHistory(
          { ...getGoalDefaults('1990-01-01'), ...goal, id: `goal${index}` },
          new Map(goal.checkedOffsets.map((offset) => [dayOrdinal(today) + offset, 'done'])),
        ),
      ),
    };
    const context = { now, zone, settings, firedIds: new Set(), pendingTimes: new Map() };
    return { ...context, records, plan: buildPlan(records, context) };
  });

function assertProperty(assertion) {
  fc.assert(fc.property(anyScenario, assertion), { numRuns: 60 });
}

function toMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

test('a plan never exceeds 60 reminders', () => {
  assertProperty(({ plan }) => expect(plan.length).toBeLessThanOrEqual(60));
});

test('omitting distant Days does not change a plan', () => {
  const limit = 4;
  assertProperty(({ records, ...context }) => {
    const days = omitDistantDays(records.days, context, limit);
    expect(buildPlan({ ...records, days }, context, limit)).toEqual(
      buildPlan(records, context, limit),
    );
  });
});

test('reminder ids are unique', () => {
  assertProperty(({ plan }) => expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length));
});

test('no reminder is in the past', () => {
  assertProperty(({ plan, now }) => expect(plan.filter(({ fireAt }) => fireAt <= now)).toEqual([]));
});

test('no reminder fires inside Do Not Disturb', () => {
  assertProperty(({ plan, zone, settings }) => {
    const getMinutesSinceStart = (time) =>
      (toMinutes(time) - toMinutes(settings.dndStart) + 1440) % 1440;
    const windowMinutes = getMinutesSinceStart(settings.dndEnd);
    const fireTimes = plan.map(({ fireAt }) => localTime(fireAt, zone).time);
    expect(fireTimes.filter((time) => getMinutesSinceStart(time) < windowMinutes)).toEqual([]);
  });
});

test('no reminder is for a completed Goal day', () => {
  assertProperty(({ plan, records }) => {
    for (const { goal, values } of records.goalHistories) {
      const days = plan.filter(({ item }) => item === goal).map(({ checkInDay }) => checkInDay);
      expect(days.filter((day) => values.has(dayOrdinal(day)))).toEqual([]);
    }
  });
});

test('no reminder is for an archived or trashed item', () => {
  assertProperty(({ plan }) =>
    expect(plan.filter(({ item }) => item.state !== 'active')).toEqual([]),
  );
});

test('an active Goal with a reminder time fills all spare slots', () => {
  assertProperty(({ plan, records }) => {
    fc.pre(records.goalHistories.some(({ goal }) => goal.state === 'active' && goal.reminderTime));
    expect(plan).toHaveLength(60);
  });
});
