import { belongsToArchive } from '@/domain/records/items';
import { ITEM_KINDS, type ItemKind } from '@/domain/records/kinds';
import type { Reader } from '@/services/library/reader';
import type { Edit } from '@/services/library/transaction';

/** The SQL equivalent of `belongsToArchive`. */
export const BELONGS_TO_ARCHIVE = `(state = 'archived' OR (state = 'trashed' AND trashedFrom IS 'archived'))`;

// Deleting a category or renumbering a list changes these without exposing or losing content.
const UNGUARDED_FIELDS = ['categoryId', 'sortIndex', 'updatedAt', 'updatedBy', 'detailsStamp'];

type Fields = Readonly<Record<string, unknown>>;

function hasGuardedChange(before: Fields, after: Fields): boolean {
  return Object.keys(after)
    .filter((name) => !UNGUARDED_FIELDS.includes(name))
    .some((name) => JSON.stringify(after[name]) !== JSON.stringify(before[name]));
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
