import { writeFileSync } from 'node:fs';

import { LunarYear } from 'tyme4ts';

// This new moon falls within seconds of midnight. We follow the Hong Kong Observatory, which
// starts month 9 of 2057 a day earlier than tyme4ts does.
const CORRECTED_LENGTHS: Record<string, number> = { '2057/8': 29, '2057/9': 30 };

function packYear(year: number): string {
  const lunarYear = LunarYear.fromYear(year);
  const longMonths = lunarYear.getMonths().reduce((bits, month, place) => {
    const days = CORRECTED_LENGTHS[`${year}/${month.getMonthWithLeap()}`] ?? month.getDayCount();
    return days === 30 ? bits | (1 << place) : bits;
  }, 0);
  return `0x${((longMonths << 4) | lunarYear.getLeapMonth()).toString(16).padStart(5, '0')},`;
}

const years = Array.from({ length: 201 }, (_, index) => packYear(1900 + index));
const decades = Array.from({ length: 21 }, (_, row) => years.slice(row * 10, row * 10 + 10));

writeFileSync(
  'domain/lunar/table.ts',
  `// Generated from tyme4ts (MIT) by \`npm run make:lunar\`.

/**
 * The lunar years 1900–2100. The low four bits name the leap month, or are 0. Each higher bit is
 * one month in order, the leap month included, and is set when that month has 30 days.
 */
// prettier-ignore
export const LUNAR_YEARS: readonly number[] = [
${decades.map((decade) => `  ${decade.join(' ')}`).join('\n')}
];
`,
);
