import { findOccasion, isPersonalOccasion, OCCASION_BY_TYPE } from '@/domain/import/occasions';
import type { DayCandidate, OccasionType, ParseContext } from '@/domain/import/types';

import type { DateColumn } from './date-columns';
import { containsName } from './person-name';
import type { CsvRecord } from './records';
import { getCell, isBirdayTable, type CsvTable } from './table';

const OCCASION_TYPE_BY_BIRDAY_TYPE = new Map<string, OccasionType>([
  ['BIRTHDAY', 'birthday'],
  ['ANNIVERSARY', 'anniversary'],
  ['NAME_DAY', 'nameDay'],
  ['DEATH', 'memorial'],
]);

/** "Birthday" names an occasion, whereas "Birthday party" names an event. */
const BARE_OCCASION = /^([a-z]+|生日|纪念日|忌日)$/i;

function findBirdayType(table: CsvTable, { row }: CsvRecord): OccasionType | undefined {
  if (!isBirdayTable(table)) return undefined;
  return OCCASION_TYPE_BY_BIRDAY_TYPE.get(getCell(table, row, 'occasion').toUpperCase());
}

function findTitleOccasion({ title, personName }: CsvRecord) {
  return personName && BARE_OCCASION.test(title) ? findOccasion(title) : undefined;
}

export function getCsvOccasion(
  table: CsvTable,
  record: CsvRecord,
  column: DateColumn,
): DayCandidate['occasion'] {
  const birdayType = findBirdayType(table, record);
  if (birdayType) return OCCASION_BY_TYPE[birdayType];
  if (isPersonalOccasion(column.occasion)) return column.occasion;
  const statedOccasion = findOccasion(getCell(table, record.row, 'occasion'));
  return statedOccasion ?? findTitleOccasion(record) ?? column.occasion;
}

/** Returns the title of the Day for `column`, and its form that is the same in every language. */
export function buildCsvTitle(
  table: CsvTable,
  record: CsvRecord,
  column: DateColumn,
  context: ParseContext,
) {
  const { title, personName } = record;
  const buildPlainTitle = (text: string) => ({ title: text, sourceName: text });
  const buildOccasionTitle = (type: OccasionType) => ({
    title: context.formatOccasionTitle(type, personName || title),
    sourceName: `${personName || title}|${type}`,
  });

  const birdayType = findBirdayType(table, record);
  if (birdayType) return buildOccasionTitle(birdayType);
  if (isPersonalOccasion(column.occasion)) {
    const hasOtherOccasion = table.dateColumns.some(({ occasion }) => occasion !== column.occasion);
    return hasOtherOccasion
      ? buildOccasionTitle(column.occasion)
      : buildPlainTitle(personName || title);
  }
  const titleOccasion = findTitleOccasion(record);
  if (isPersonalOccasion(titleOccasion)) return buildOccasionTitle(titleOccasion);
  if (!title || !personName) return buildPlainTitle(title || personName);
  return buildPlainTitle(containsName(title, personName) ? title : `${personName}: ${title}`);
}

/** The name from which version 1 derived the id of a row's Day. */
export function getVersion1SourceName(table: CsvTable, record: CsvRecord): string {
  const { row, title } = record;
  const name = getCell(table, row, 'name') || getCell(table, row, 'givenName');
  const fullName = table.columnIndexes.has('surname')
    ? `${name} ${getCell(table, row, 'surname')}`.trim()
    : title || name;
  const birdayType = findBirdayType(table, record);
  return birdayType ? `${fullName}|${birdayType}` : fullName;
}
