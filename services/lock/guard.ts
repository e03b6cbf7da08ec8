import { listChangedGroups, type Fields } from '@/domain/records/field-groups';
import { belongsToArchive } from '@/domain/records/items';
import { ITEM_KINDS, type ItemKind } from '@/domain/records/kinds';
import { AppError } from '@/services/errors';
import type { Reader } from '@/services/library/reader';
import { BELONGS_TO_ARCHIVE } from '@/services/library/tables';
import type { Edit } from '@/services/library/transaction';

export class ArchiveLockedError extends AppError {
  constructor() {
    super('lock.editRefused');
  }
}

// Deleting a category or renumbering a list changes these without exposing or losing content.
const UNGUARDED_FIELDS = ['categoryId', 'sortIndex'];

function hasGuardedChange(before: Fields, after: Fields): boolean {
  return listChangedGroups(before, after).some((group) => !UNGUARDED_FIELDS.includes(group));
}

async function isArchivedId(reader: Reader, kinds: readonly ItemKind[], id: string) {
  for (const kind of kinds) {
    if (await reader.count(kind, `WHERE id = ? AND ${BELONGS_TO_ARCHIVE}`, [id])) return true;
  }
  return false;
}

/** Whether `edit` changes an archived item, its check-ins or card style, or deletes its timeline. */
export async function isArchiveEdit(edit: Edit, reader: Reader): Promise<boolean> {
  const { kind, before, after } = edit;
  switch (kind) {
    case 'day':
    case 'moment':
    case 'entry':
    case 'goal':
      if (!before || !belongsToArchive(before)) return false;
      return !after || hasGuardedChange(before, after);
    case 'checkIn':
      return isArchivedId(reader, ['goal'], (after ?? before)!.goalId);
    case 'cardStyle':
      return isArchivedId(reader, ITEM_KINDS, (after ?? before)!.id);
    case 'timeline': {
      if (!before || after) return false;
      const clause = `WHERE timelineId = ? AND ${BELONGS_TO_ARCHIVE}`;
      return (await reader.count('entry', clause, [before.id])) > 0;
    }
    default:
      return false;
  }
}
