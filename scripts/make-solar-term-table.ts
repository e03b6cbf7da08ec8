import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';

import { SolarTerm } from 'tyme4ts';

// Major Cold of 1979 falls within seconds of midnight. We follow the Hong Kong Observatory, which
// puts it a day later than tyme4ts does.
const CORRECTED_DAYS: Record<string, number> = { '1979/1': 21 };

function computeDayOfMonth(year: number, term: number): number {
  // Index 0 of tyme4ts is the Winter Solstice of the previous year.
  const date = SolarTerm.fromIndex(year, term + 1).getSolarDay();
  return CORRECTED_DAYS[`${year}/${term}`] ?? date.getDay();
}

const years = Array.from({ length: 201 }, (_, index) => 1900 + index);
const earliestDays = Array.from({ length: 24 }, (_, term) =>
  Math.min(...years.map((year) => computeDayOfMonth(year, term))),
);

function packYear(year: number): string {
  const packed = earliestDays.reduce((sum, earliestDay, term) => {
    const offset = computeDayOfMonth(year, term) - earliestDay;
    assert(offset < 4, `Offset ${offset} of term ${term} in ${year} exceeds one base-4 digit.`);
    return sum + offset * 4 ** term;
  }, 0);
  return `0x${packed.toString(16).padStart(12, '0')},`;
}

const rows = Array.from({ length: 41 }, (_, row) => years.slice(row * 5, row * 5 + 5));

writeFileSync(
  'domain/lunar/solar-term-table.ts',
  `// Generated from tyme4ts (MIT) by \`npm run make:lunar\`.

/** The earliest day of its month on which each term falls, starting with Minor Cold. */
// prettier-ignore
export const EARLIEST_TERM_DAYS: readonly number[] = [
  ${earliestDays.join(', ')},
];

/**
 * The years 1900–2100. Each base-4 digit, least significant first, is one term's offset in days
 * from its earliest day.
 */
// prettier-ignore
export const SOLAR_TERM_YEARS: readonly number[] = [
${rows.map((row) => `  ${row.map(packYear).join(' ')}`).join('\n')}
];
`,
);
