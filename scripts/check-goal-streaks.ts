// Compares `computeStreak` with a JSON Lines file of reference cases.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import type { CheckInValue } from '@/domain/goals/check-in-value';
import { createHistory } from '@/domain/goals/history';
import { computeStreak } from '@/domain/goals/streak';
import type { Goal } from '@/domain/records/kinds';

interface ReferenceCase extends Pick<Goal, 'startDate' | 'schedules'> {
  readonly name: string;
  readonly today: IsoDate;
  readonly checkIns: Record<IsoDate, CheckInValue>;
  readonly expected: Record<'streak' | 'bestStreak' | 'total', number>;
}

const [path] = process.argv.slice(2);
assert(path, 'Name the reference file.');
const lines = readFileSync(path, 'utf8').trim().split('\n');

for (const line of lines) {
  const { name, today, startDate, schedules, checkIns, expected }: ReferenceCase = JSON.parse(line);
  const values = new Map(Object.entries(checkIns).map(([day, value]) => [dayOrdinal(day), value]));
  const history = createHistory({ startDate, schedules } as Goal, values);
  const { streak, bestStreak, completedCount } = computeStreak(history, dayOrdinal(today));
  assert.deepEqual({ name, streak, bestStreak, total: completedCount }, { name, ...expected });
}
console.log(`Goal streaks match in all ${lines.length} cases.`);
