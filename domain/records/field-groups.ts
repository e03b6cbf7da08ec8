import { isSameJson } from '@/domain/canonical-json';

export type Fields = Readonly<Record<string, unknown>>;

/** These describe the edits to a record, and belong to no group. */
export const METADATA_FIELDS = ['updatedAt', 'updatedBy', 'history'];

/** Fields that only make sense together share a stamp. Every other field is a group of its own. */
const LINKED_FIELDS = {
  state: ['state', 'stateAt', 'trashedAt', 'trashedFrom', 'copyOf'],
  date: [
    ...['date', 'yearKnown', 'isLunar', 'lunarMonth', 'lunarDay', 'lunarLeap', 'previousStarts'],
    ...['repeat', 'repeatInterval', 'repeatOn', 'repeatUntil', 'weekendShift'],
  ],
  targetAt: ['targetAt', 'startedAt', 'timeZone', 'timerSeconds'],
  amount: ['amount', 'isSkipped'],
};

const GROUP_BY_FIELD = new Map(
  Object.entries(LINKED_FIELDS).flatMap(([group, names]) => names.map((name) => [name, group])),
);

export function getFieldGroup(name: string): string {
  return GROUP_BY_FIELD.get(name) ?? name;
}

function listDataFields(record: Fields): string[] {
  return Object.keys(record).filter((name) => !METADATA_FIELDS.includes(name));
}

export function listFieldGroups(records: readonly Fields[]): string[] {
  return [...new Set(records.flatMap(listDataFields).map(getFieldGroup))];
}

export function pickFieldGroup(record: Fields, group: string): Fields {
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => getFieldGroup(name) === group),
  );
}

/** The groups in which a field of `after` differs from `before`. */
export function listChangedGroups(before: Fields, after: Fields): string[] {
  const names = listDataFields(after).filter((name) => !isSameJson(before[name], after[name]));
  return [...new Set(names.map(getFieldGroup))];
}
