import { getCandidateContentKey, getItemContentKey } from '@/domain/import/identity';
import type { Candidate } from '@/domain/import/types';
import type { ItemKind, KindedItem } from '@/domain/records/kinds';
import type { Core } from '@/services/core';

/**
 * - `imported`: an item with the candidate's id is stored, possibly edited, archived or trashed.
 * - `matching`: an item with another id has the same content.
 * - `deleted`: the candidate was imported earlier and then deleted permanently.
 */
export type DuplicateStatus = 'new' | 'imported' | 'matching' | 'deleted';

type DuplicateChecker = (id: string, candidate: Candidate) => DuplicateStatus;

export async function createDuplicateChecker(
  { library, lock }: Core,
  kind: ItemKind,
  candidateIds: readonly string[],
): Promise<DuplicateChecker> {
  const storedItems = await library.select(kind);
  const tombstones = await library.tombstones(kind, candidateIds);
  const storedIds = new Set(storedItems.map(({ id }) => id));
  // Matching by content would let a crafted file probe a locked Archive.
  const contentKeys = new Set<string | null>(
    storedItems
      .filter((item) => item.state !== 'trashed' && !lock.hides(item))
      .map((item) => getItemContentKey({ kind, item } as KindedItem)),
  );
  return (id, candidate) => {
    if (storedIds.has(id)) return 'imported';
    if (contentKeys.has(getCandidateContentKey(candidate))) return 'matching';
    return tombstones.has(id) ? 'deleted' : 'new';
  };
}
