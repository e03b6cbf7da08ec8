import fc from 'fast-check';

import { addDays, dayOrdinal } from '@/domain/calendar/iso-date';
import { computeStreak } from '@/domain/goals/streak';
import { summarizeGoal } from '@/domain/goals/summary';
import { setCheckIn } from '@/services/goals/check-ins';
import { readGoalHistory, readRecentHistories } from '@/services/goals/history';

import { createPhoneWithGoal, GOAL_ID, listConsecutiveDays } from './support';

/** The streak as the list reads it, and the totals as the detail does. */
async function readStatus({ library, time }, goalId = GOAL_ID) {
  const today = time.today();
  const goal = await library.get('goal', goalId);
  const [recentHistory] = await readRecentHistories(library, [goal], today);
  const { streak, isCompleted } = summarizeGoal(recentHistory, today);
  const totals = computeStreak(await readGoalHistory(library, goal), dayOrdinal(today));
  return {
    streak,
    isCheckedToday: isCompleted,
    bestStreak: totals.bestStreak,
    checkInCount: totals.completedCount,
  };
}

const checkInToday = (phone) => setCheckIn(phone, GOAL_ID, phone.time.today(), true);

test.each([
  ['a streak that ends today counts', '2027-01-07', 3, 3],
  ['a streak that ends yesterday counts', '2027-01-06', 3, 3],
  ['a missed day resets the streak', '2027-01-05', 3, 0],
  ['a streak continues across years and a leap day', '2027-01-07', 1100, 1100],
  ['a Goal without check-ins has no streak', '2027-01-07', 0, 0],
])('%s', async (_, lastDay, dayCount, expectedStreak) => {
  const phone = await createPhoneWithGoal(listConsecutiveDays(lastDay, dayCount));
  expect(await readStatus(phone)).toMatchObject({ streak: expectedStreak, bestStreak: dayCount });
});

test('streak and totals match a reference implementation for any history', async () => {
  const phone = await createPhoneWithGoal();
  // Character N is "x" when the day N days before today is checked.
  const anyHistory = fc.string({ unit: fc.constantFrom(...'xxxxx-'), maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(anyHistory, async (history) => {
      const goalId = phone.ports.device.randomId();
      const checkIns = [...history.matchAll(/x/g)].map(({ index }) => ({
        goalId,
        day: addDays('2027-01-07', -index),
      }));
      await phone.seed({ goals: [{ id: goalId, title: 'Run' }], checkIns });

      expect(await readStatus(phone, goalId)).toEqual({
        isCheckedToday: history.startsWith('x'),
        streak: history.match(/^-?(x*)/)[1].length,
        bestStreak: Math.max(...history.split('-').map(({ length }) => length)),
        checkInCount: checkIns.length,
      });
    }),
  );
});

test('checking a day twice stores one check-in', async () => {
  const phone = await createPhoneWithGoal();
  await Promise.all([checkInToday(phone), checkInToday(phone)]);
  expect(await phone.library.count('checkIn')).toBe(1);
});

test('a future day is rejected', async () => {
  const phone = await createPhoneWithGoal();
  await expect(setCheckIn(phone, GOAL_ID, '2027-01-08', true)).rejects.toThrow('futureCheckIn');
});

test('checking a day before startDate leaves the Goal unchanged', async () => {
  const phone = await createPhoneWithGoal();
  const goal = await phone.library.get('goal', GOAL_ID);
  await setCheckIn(phone, GOAL_ID, '2025-12-25', true);
  expect(await phone.library.get('goal', GOAL_ID)).toEqual(goal);
});

describe('time zones', () => {
  test.each([
    ['the first 01:30', '2026-11-01T05:30:00Z'],
    ['the second 01:30', '2026-11-01T06:30:00Z'],
    ['23:30', '2026-11-02T04:30:00Z'],
  ])('the end of daylight saving keeps the streak at %s', async (_, instant) => {
    const phone = await createPhoneWithGoal(['2026-10-30', '2026-10-31'], {
      now: '2026-11-01T04:30:00Z',
      zone: 'America/New_York',
    });
    await checkInToday(phone);
    phone.ports.clock.set(instant);
    expect(await readStatus(phone)).toMatchObject({ isCheckedToday: true, streak: 3 });
  });

  test('an evening check-in uses the local date', async () => {
    const phone = await createPhoneWithGoal([], {
      now: '2027-01-08T02:25:00Z',
      zone: 'America/Chicago',
    });
    await checkInToday(phone);
    expect(await phone.library.select('checkIn')).toMatchObject([{ day: '2027-01-07' }]);
  });

  test('a day stays checked after travel west', async () => {
    const phone = await createPhoneWithGoal([], {
      now: '2027-01-07T15:30:00Z',
      zone: 'Asia/Singapore',
    });
    await checkInToday(phone);
    phone.ports.clock.setZone('America/Los_Angeles');
    expect(await readStatus(phone)).toMatchObject({ isCheckedToday: true, checkInCount: 1 });
  });

  test('a time zone change within one date does not end the day', async () => {
    const phone = await createPhoneWithGoal(listConsecutiveDays('2027-01-06', 3), {
      now: '2027-01-07T20:00:00Z',
      zone: 'Europe/London',
    });
    phone.ports.clock.setZone('America/Los_Angeles');
    expect(await readStatus(phone)).toMatchObject({ isCheckedToday: false, streak: 3 });
  });

  test('a check-in dated after today counts only from its own day', async () => {
    const phone = await createPhoneWithGoal(['2027-01-07', '2027-01-08']);
    expect(await readStatus(phone)).toMatchObject({ streak: 1, bestStreak: 1, checkInCount: 1 });

    phone.ports.clock.set('2027-01-08T00:00:00Z');
    expect(await readStatus(phone)).toMatchObject({ streak: 2, bestStreak: 2, checkInCount: 2 });
  });
});
