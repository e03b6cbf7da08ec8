// Compares the repeat rules with a JSON Lines file of `{ today, day, expectedNext }`, where
// `expectedNext` holds the next three occurrences, or fewer when the repeat ends.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import type { IsoDate } from '@/domain/calendar/iso-date';
import { listNextOccurrences } from '@/domain/days/occurrences';
import type { DaySchedule } from '@/domain/days/schedule';
import { DEFAULT_DAY } from '@/domain/records/defaults';

interface ReferenceCase {
  readonly today: IsoDate;
  readonly day: Pick<DaySchedule, 'date'> & Partial<DaySchedule>;
  readonly expectedNext: IsoDate[];
}

const OCCURRENCE_COUNT = 3;

const [path] = process.argv.slice(2);
assert(path, 'Usage: check-repeat-rules.ts <reference file>');
const lines = readFileSync(path, 'utf8').trim().split('\n');

for (const line of lines) {
  const { today, day, expectedNext } = JSON.parse(line) as ReferenceCase;
  const actual = listNextOccurrences({ ...DEFAULT_DAY, ...day }, today, OCCURRENCE_COUNT);
  assert.deepEqual(actual, expectedNext, `Got ${actual.join(', ')} for ${line}`);
}
console.log(`The repeat rules match on all ${lines.length} cases.`);
