import { shiftDate } from '@/domain/calendar/shift';

test.each([
  ['100', 'after', { date: '2027-04-17' }],
  ['1,000', 'after', { date: '2029-10-03' }],
  ['１０', 'before', { date: '2026-12-28' }],
  ['-10', 'after', { date: '2026-12-28' }],
  ['0', 'before', { date: '2027-01-07' }],
  [' ', 'after', { status: 'empty' }],
  ['1.5', 'after', { status: 'notWhole' }],
  ['ten', 'after', { status: 'notWhole' }],
  ['2912071', 'after', { date: '9999-12-31' }],
  ['2912072', 'after', { status: 'outOfRange', most: 2912071 }],
  ['9'.repeat(30), 'before', { status: 'outOfRange', most: 739987 }],
] as const)('%s days %s 7 January 2027', (typed, direction, outcome) => {
  expect(shiftDate('2027-01-07', typed, direction)).toMatchObject(outcome);
});
