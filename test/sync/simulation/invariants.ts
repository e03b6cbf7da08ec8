import { isSameJson, toCanonicalJson } from '@/domain/canonical-json';
import { checkInId } from '@/domain/records/ids';
import { belongsToArchive, photoIdsOf } from '@/domain/records/items';
import { isItemKind, KINDS } from '@/domain/records/kinds';
import { decodeBatch } from '@/domain/sync/batch';
import { getParentId } from '@/domain/sync/change';
import { toRecordKey } from '@/domain/sync/compaction';

import { listContent } from './history';

function indexRecords({ records }) {
  return new Map(
    KINDS.flatMap((kind) => records[kind].map((record) => [`${kind} ${record.id}`, record])),
  );
}

function findDivergentKeys(maps) {
  const keys = new Set(maps.flatMap((map) => [...map.keys()]));
  return [...keys].filter(
    (key) => new Set(maps.map((map) => toCanonicalJson(map.get(key)))).size > 1,
  );
}

/** With correct clocks the last action decides, or any of those in the same millisecond. */
const listLatest = (actions) => actions.filter(({ time }) => time === actions.at(-1).time);

/** Returns the violations of each invariant that does not hold, by the invariant's name. */
export function findViolations(snapshots, history, hasCorrectClocks) {
  const [{ items, photoFiles }] = snapshots;
  const records = indexRecords(snapshots[0]);
  const content = new Set([...records.values()].flatMap(listContent));
  const { writtenContent, discardedContent, fieldEdits, moves, originalIds } = history;

  const erasedIds = [...moves]
    .filter(([, list]) => list.some(({ isErasure }) => isErasure))
    .map(([key]) => key.split(' ')[1]);
  const hasErasedParent = (key) => erasedIds.includes(getParentId(...key.split(' ')));

  /** The keys for which every move that can have won satisfies `predicate`. */
  const findKeys = (predicate) =>
    [...moves.keys()].filter((key) => {
      if (hasErasedParent(key)) return false;
      const candidates = moves.get(key).filter(({ isReplaced }) => !isReplaced);
      // A purge, and a Trash period that sync has restarted, lose to any concurrent move.
      const isDecisive = (move) => move.origin !== 'upkeep' && !move.isTrashed;
      const latest = listLatest(candidates);
      return (hasCorrectClocks && latest.every(isDecisive) ? latest : candidates).every(predicate);
    });

  /** The check-ins of a Goal's copy bring the edits that were made to the original's. */
  const listCopiedEdits = ({ goalId, day }, name) =>
    fieldEdits.get(`checkIn ${checkInId(originalIds.get(goalId), day)} ${name}`) ?? [];

  /** A record that was erased or created again starts from that version's values. */
  function isEditLost([fieldKey, edits]) {
    const [kind, id, name] = fieldKey.split(' ');
    const key = `${kind} ${id}`;
    const record = records.get(key);
    if (!record || erasedIds.includes(id) || hasErasedParent(key)) return false;
    const isChild = getParentId(kind, id) !== null;
    if (isChild && moves.get(key).filter(({ isCreation }) => isCreation).length > 1) return false;
    // Concurrent notes of a check-in are joined, which `lostContent` checks.
    if (kind === 'checkIn' && name === 'note') return false;
    // Amount 0 does not undo progress that its device had not seen.
    const isCleared = fieldEdits.get(`${key} amount`)?.at(-1).value === 0;
    const candidates =
      hasCorrectClocks && !isCleared
        ? listLatest(edits)
        : [...edits, ...listCopiedEdits(record, name)];
    return !candidates.some(({ value }) => isSameJson(value, record[name]));
  }

  /** Sync keeps a check-in with an unseen note, and restarts the Trash period of unseen content. */
  function canOutliveErasure(key) {
    if (key.startsWith('checkIn')) return fieldEdits.has(`${key} note`);
    const wasPurged = moves.get(key).some(({ origin }) => origin === 'upkeep');
    return wasPurged && records.get(key).state === 'trashed';
  }

  const violations = {
    divergentRecords: findDivergentKeys(snapshots.map(indexRecords)),
    divergentPhotos: findDivergentKeys(
      snapshots.map((snapshot) => new Map(Object.entries(snapshot.photoFiles))),
    ),
    resurrectedRecords: findKeys(({ isErasure }) => isErasure).filter(
      (key) => records.has(key) && !canOutliveErasure(key),
    ),
    lostRecords: findKeys(({ isErasure }) => !isErasure).filter((key) => !records.has(key)),
    unarchivedItems: findKeys(({ isArchived }) => isArchived).filter(
      (key) => records.has(key) && !belongsToArchive(records.get(key)),
    ),
    exposedCopies: items
      .filter((copy) => !belongsToArchive(copy))
      .filter(({ copyOf }) => items.some((item) => item.id === copyOf && belongsToArchive(item))),
    lostEdits: [...fieldEdits].filter(isEditLost).map(([key]) => key),
    lostContent: [...writtenContent].filter(
      (value) => !discardedContent.has(value) && !content.has(value),
    ),
    lostPhotoFiles: items
      .flatMap(photoIdsOf)
      .filter((id) => !discardedContent.has(id))
      .filter((id) => photoFiles[id] !== `photo ${id}` || !records.has(`photo ${id}`)),
  };
  return Object.fromEntries(Object.entries(violations).filter(([, keys]) => keys.length > 0));
}

/** The erased records, and child records of erased items, whose content is still in `cloud`. */
export async function findUnpurgedRecords({ library }, cloud) {
  const tombstones = await library.all('SELECT kind, id FROM tombstones');
  const erasedKeys = tombstones.map(toRecordKey);
  const erasedItemIds = tombstones.filter(({ kind }) => isItemKind(kind)).map(({ id }) => id);
  const changes: any[] = [...cloud.blobs.values()].flatMap((bytes) => decodeBatch(bytes) ?? []);
  return changes
    .filter(({ kind, record }) => record && (kind !== 'checkIn' || record.note))
    .map(({ kind, record }) => ({ kind, id: record.id }))
    .filter(
      ({ kind, id }) =>
        erasedKeys.includes(toRecordKey({ kind, id })) ||
        erasedItemIds.includes(getParentId(kind, id)),
    );
}
