import { placementAfter, type Move, type Placement } from '@/domain/records/items';
import type { Day, ItemKind, Kind, RecordOf } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';

type PatchField =
  | keyof Placement
  | 'categoryId'
  | 'occasion'
  | 'reminderOffsets'
  | 'reminderMonths'
  | 'remindMilestones'
  | 'sortIndex';

/** Fields that are not searchable, and that no rule of another field depends on. */
export type Patch = Partial<Pick<Day, PatchField>>;

/** `now` is the ISO instant of the write. */
export type GetPatch<K extends Kind> = (record: RecordOf<K>, now: string) => Patch;

export function createMovePatch(move: Move): GetPatch<ItemKind> {
  return (item, now) => placementAfter(item, move, now);
}

/** Throws for an invalid value. A bulk edit repeats its values, so each is checked once. */
export function validatePatches(kind: Kind, patches: readonly Patch[]): void {
  const distinctPatches = new Map(patches.map((patch) => [JSON.stringify(patch), patch]));
  for (const patch of distinctPatches.values()) {
    for (const name in patch) SCHEMAS[kind].validateSyncAt(name, patch, { strict: true });
  }
}
