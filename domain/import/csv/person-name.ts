import { formatFullName } from '@/domain/import/contact-day';

import type { CsvRow } from './rows';
import { getCell, type CsvTable } from './table';

/** Chinese and Japanese have no letter case, and no spaces between words. */
function isCasedLetter(character = ''): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

/** "Ann's party" contains the name Ann, whereas "Annual dinner" does not. */
export function containsName(text: string, name: string): boolean {
  const parts = text.split(name);
  return parts
    .slice(1)
    .some((after, index) => !isCasedLetter(parts[index]?.at(-1)) && !isCasedLetter(after[0]));
}

export function getPersonName(table: CsvTable, row: CsvRow): string {
  const name = getCell(table, row, 'name');
  const surname = getCell(table, row, 'surname');
  const includesSurname = name !== surname && containsName(name, surname);
  if (name && (includesSurname || table.columnIndexes.has('givenName'))) return name;
  const givenName = name || getCell(table, row, 'givenName');
  return formatFullName(surname, givenName) || getCell(table, row, 'displayName');
}
