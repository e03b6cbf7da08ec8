import { dateOfOrdinal, dayOrdinal } from '@/domain/calendar/iso-date';
import { buildAmountSchema, parseAmount } from '@/domain/goals/amount-text';
import { createHistory } from '@/domain/goals/history';
import { changeRule, pauseSchedules, resumeSchedules } from '@/domain/goals/schedule';
import { computeCompletionRate } from '@/domain/goals/streak';
import { isLateCheckIn, summarizeGoal } from '@/domain/goals/summary';

const MONDAY = '2027-02-01';
const DAILY = { kind: 'daily' };
const GYM = { kind: 'weekdays', weekdays: [1, 3, 5] };
const WEEKLY = { kind: 'weekly', times: 3, weekStart: 1 };
const VALUE_BY_MARK = { x: 'done', s: 'skipped' };

/** `marks` has one character per day from `MONDAY` to today: x, s, an amount, or - for no record. */
function buildHistory(rule, marks) {
  const entries = [...marks.matchAll(/[^-]/g)].map(({ 0: mark, index }) => [
    dayOrdinal(MONDAY) + index,
    VALUE_BY_MARK[mark] ?? Number(mark),
  ]);
  const goal = { startDate: MONDAY, schedules: [{ ...rule, from: MONDAY }] };
  return [createHistory(goal, new Map(entries)), dayOrdinal(MONDAY) + marks.length - 1];
}

function summarize(rule, marks) {
  const [history, todayOrdinal] = buildHistory(rule, marks);
  return summarizeGoal(history, dateOfOrdinal(todayOrdinal));
}

test.each([
  ['a skip keeps the streak', DAILY, 'xxssx', 3],
  ['rest days keep the streak', GYM, 'x-x-x--x-', 4],
  ['a rest day does not replace a missed day', GYM, 'x--xx', 2],
  ['an amount below the target is a miss', { ...DAILY, target: 8 }, '98783', 1],
  ['an unfinished week is no miss', WEEKLY, 'xxx-----------', 3],
  ['a short week is a miss once it ends', WEEKLY, 'xxx---------xx-', 0],
  ["skips lower a week's requirement", WEEKLY, 'xsss----', 1],
  ['a short month is a miss once it ends', { kind: 'monthly', times: 2 }, 'x'.padEnd(29, '-'), 0],
  ['February cannot require 30 days', { kind: 'monthly', times: 30 }, 'x'.repeat(29), 29],
])('%s', (_, rule, marks, streak) => {
  expect(summarize(rule, marks).streak).toBe(streak);
});

test.each([
  ['on a listed weekday', GYM, 'x--', true],
  ['on a rest day', GYM, 'x-', false],
  ['on a skipped day', DAILY, 'xs', false],
  ['on the day that meets the requirement', WEEKLY, 'xxx', true],
  ['after the requirement is met', WEEKLY, 'xxx-', false],
  ['while paused', { kind: 'paused' }, '--', false],
])('isDue %s', (_, rule, marks, isDue) => {
  expect(summarize(rule, marks).isDue).toBe(isDue);
});

test.each([
  ['leaves out skips and an open today', DAILY, 'xxs-x-', 0.75],
  ["counts a finished week's shortfall", WEEKLY, 'x------x', 0.5],
  ['leaves out days before the last 30', DAILY, '--'.padEnd(32, 'x'), 1],
  ['is null on the first day', DAILY, '-', null],
])('the completion rate %s', (_, rule, marks, rate) => {
  expect(computeCompletionRate(...buildHistory(rule, marks))).toBe(rate);
});

test.each([
  ['03:59', DAILY, 'x--', true],
  ['04:00', DAILY, 'x--', false],
  ['00:30', DAILY, 'xx-', false],
  ['00:30', GYM, 'x--', false],
])('isLateCheckIn at %s for %j after %s is %s', (time, rule, marks, isLate) => {
  expect(isLateCheckIn(summarize(rule, marks), time)).toBe(isLate);
});

describe('schedule changes', () => {
  const goal = { schedules: [{ ...GYM, from: MONDAY }] };
  const pausedGoal = { schedules: pauseSchedules(goal, '2027-02-10') };

  test('resuming returns to the rule before the pause', () => {
    expect(resumeSchedules(pausedGoal, '2027-02-20').at(-1)).toEqual({
      ...GYM,
      from: '2027-02-20',
    });
  });

  test('resuming on the day of the pause leaves no trace', () => {
    expect(resumeSchedules(pausedGoal, '2027-02-10')).toEqual(goal.schedules);
  });

  test.each([MONDAY, '2027-02-10'])('a rule set on %s survives a pause on that day', (day) => {
    const changed = { schedules: changeRule(goal, WEEKLY, 'fromToday', day) };
    const paused = { schedules: pauseSchedules(changed, day) };
    expect(resumeSchedules(paused, '2027-03-01').at(-1)).toMatchObject(WEEKLY);
  });

  test('a change from the day of creation keeps the rule of earlier days', () => {
    expect(changeRule(goal, DAILY, 'fromToday', MONDAY)).toEqual([
      { ...GYM, from: '2027-01-31' },
      { ...DAILY, from: MONDAY },
    ]);
  });

  test('a change to all history keeps pauses', () => {
    expect(changeRule(pausedGoal, { ...DAILY, target: 2 }, 'allHistory', '2027-02-20')).toEqual([
      { kind: 'daily', target: 2, from: MONDAY },
      { kind: 'paused', target: 2, from: '2027-02-10' },
    ]);
  });
});

describe('typed amounts', () => {
  test.each([' 2.5 ', '2,5', '٢٫٥', '２．５'])('%j is 2.5', (text) => {
    expect(parseAmount(text)).toBe(2.5);
  });

  test.each([
    ['', 'positiveNumber'],
    ['-1', 'positiveNumber'],
    ['0.0001', 'positiveNumber'],
    ['eight', 'positiveNumber'],
    ['10,000', 'ambiguousNumber'],
    ['1000000001', 'tooLarge'],
  ])('the target %j is rejected as %s', (text, message) => {
    expect(() => buildAmountSchema({ isZeroAllowed: false }).validateSync(text)).toThrow(message);
  });
});
