import { isSameJson } from '@/domain/canonical-json';
import type { JsonObject } from '@/domain/json';
import type { Fields } from '@/domain/records/field-groups';

import type { BackupKind } from './format';

/** The value of each optional field of version 1 when `record` omits it. */
export function getOptionalFieldDefaults(kind: BackupKind, { updatedAt }: Fields): Fields {
  const item = { stateAt: updatedAt, trashedAt: null, trashedFrom: null };
  switch (kind) {
    case 'day':
      return {
        ...item,
        lunarMonth: null,
        lunarDay: null,
        categoryId: null,
        coverImageId: null,
        note: null,
        yearKnown: true,
        remindMilestones: false,
      };
    case 'moment':
      return { ...item, note: null, startedAt: updatedAt };
    case 'entry':
      return item;
    case 'goal':
      return { ...item, reminderTime: null, sortIndex: 0 };
    case 'cardStyle':
      return { backdrop: null };
    default:
      return {};
  }
}

export function omitDefaults(fields: Fields, defaults: Fields): JsonObject {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !Object.hasOwn(defaults, name) || !isSameJson(value, defaults[name]),
    ),
  );
}
