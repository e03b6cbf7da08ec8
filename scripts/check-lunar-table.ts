// Compares the lunar table, day by day and in both directions, with a CSV file of lunar months
// whose columns are lunar_year, month, leap, first_day and days.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { addDays } from '@/domain/calendar/iso-date';
import { fromLunar, toLunar } from '@/domain/lunar/lunar-date';

type ReferenceMonth = Record<'lunar_year' | 'month' | 'leap' | 'days', number> & {
  first_day: string;
};

const [path] = process.argv.slice(2);
assert(path, 'Name the reference file.');
const { data } = Papa.parse<ReferenceMonth>(readFileSync(path, 'utf8'), {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
});

let checked = 0;
for (const { lunar_year: year, month, leap, first_day: firstDay, days } of data) {
  for (let day = 1; day <= days; day++, checked++) {
    const [date, lunar] = [addDays(firstDay, day - 1), { year, month, leap: leap === 1, day }];
    assert.deepEqual(toLunar(date), lunar, date);
    assert.equal(fromLunar(lunar), date);
  }
}
console.log(`The lunar table matches on all ${checked} days.`);
