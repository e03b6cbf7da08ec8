// The one upgrade path of the database migration, sync and backup import. Nothing here rejects a
// record: the result still has to pass its schema.
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { JsonObject } from '@/domain/json';
import { toWellFormed } from '@/domain/text';

import {
  DEFAULT_CARD_STYLE,
  DEFAULT_CHECK_IN,
  DEFAULT_DAY,
  DEFAULT_ENTRY,
  DEFAULT_MOMENT,
  getGoalDefaults,
} from './defaults';
import type { Fields } from './field-groups';
import type { Kind, Unstamped } from './kinds';
import { isValidField } from './schemas';
import { convertVersion1Record, convertVersion1Tombstone } from './version-1';

/** The version of the database, the backup format and the sync batch. */
export const RECORD_VERSION = 2;

const FIELDS_SINCE_VERSION_2: { [K in Kind]?: readonly (keyof Unstamped<K> & string)[] } = {
  day: [
    'copyOf',
    'occasion',
    'repeatInterval',
    'repeatOn',
    'repeatUntil',
    'weekendShift',
    'reminderMonths',
    'previousStarts',
  ],
  moment: ['copyOf', 'timeZone', 'alertMinutes', 'ignoresDnd', 'timerSeconds'],
  entry: ['copyOf', 'dayId'],
  goal: ['copyOf', 'schedules', 'color', 'unit'],
  checkIn: ['amount', 'isSkipped', 'note'],
  cardStyle: ['format', 'message'],
};

function getDefaults(kind: Kind, record: Fields): Fields {
  switch (kind) {
    case 'day':
      return DEFAULT_DAY;
    case 'moment':
      return DEFAULT_MOMENT;
    case 'entry':
      return DEFAULT_ENTRY;
    case 'goal':
      return getGoalDefaults(record.startDate as IsoDate);
    case 'checkIn':
      return DEFAULT_CHECK_IN;
    case 'cardStyle':
      return DEFAULT_CARD_STYLE;
    default:
      return {};
  }
}

/** The fields that version 2 added to `kind`, each with its default for `record`. */
export function getVersion2Defaults(kind: Kind, record: Fields): Fields {
  const defaults = getDefaults(kind, record);
  const names: readonly string[] = FIELDS_SINCE_VERSION_2[kind] ?? [];
  return Object.fromEntries(names.map((name) => [name, defaults[name]]));
}

/** SQLite stores an unpaired surrogate as three invalid bytes, which read back as three characters. */
export function repairStrings<Value extends Fields>(record: Value): Value {
  const repaired: JsonObject = { ...record };
  for (const [name, value] of Object.entries(record)) {
    if (typeof value === 'string') repaired[name] = toWellFormed(value);
  }
  return repaired as Value;
}

/**
 * Converts `source`, written by `version`, to the current version. `extra` holds the fields for
 * which the database had no column; they take precedence over the columns added since.
 */
export function upgradeRecord(
  kind: Kind,
  version: number,
  source: Fields,
  extra?: Fields,
): JsonObject {
  const fields = repairStrings({ ...source, ...extra });
  const record: JsonObject = version < 2 ? convertVersion1Record(kind, fields) : fields;
  const defaults = getDefaults(kind, record);
  record.history ??= null;
  for (const name of FIELDS_SINCE_VERSION_2[kind] ?? []) {
    const isAbsent = record[name] === undefined || record[name] === null;
    // Version 1 accepted any value in a field that it did not know.
    if (isAbsent || (version < 2 && !isValidField(kind, record, name))) {
      record[name] = defaults[name];
    }
  }
  return record;
}

export function upgradeTombstone(kind: Kind, version: number, source: Fields): JsonObject {
  return version < 2 ? convertVersion1Tombstone(kind, source) : source;
}
