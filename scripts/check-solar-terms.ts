// Compares the solar term table, in both directions, with a CSV file whose columns are the year and
// the MM-DD of each term, starting with Minor Cold.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { addDays } from '@/domain/calendar/iso-date';
import { findSolarTermDate, findSolarTermOn, SOLAR_TERMS } from '@/domain/lunar/solar-terms';

const [path] = process.argv.slice(2);
assert(path, 'Expected the path of the reference CSV file as the first argument.');
const { data } = Papa.parse<string[]>(readFileSync(path, 'utf8'), { skipEmptyLines: true });

let checkedCount = 0;
for (const [year, ...monthDays] of data.slice(1)) {
  const expectedDates = monthDays.map((monthDay) => `${year}-${monthDay}`);
  const actualDates = SOLAR_TERMS.map((term) => findSolarTermDate(Number(year), term));
  assert.deepEqual(actualDates, expectedDates);
  for (let date = `${year}-01-01`; date <= `${year}-12-31`; date = addDays(date, 1)) {
    assert.equal(findSolarTermOn(date), SOLAR_TERMS[expectedDates.indexOf(date)] ?? null, date);
  }
  checkedCount += expectedDates.length;
}
console.log(`The solar term table matches on all ${checkedCount} dates.`);
