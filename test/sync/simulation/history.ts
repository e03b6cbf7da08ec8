import { belongsToArchive, isItem, wordsOf } from '@/domain/records/items';

const formatStamp = ({ updatedAt, updatedBy }) => `${updatedAt} ${updatedBy}`;

/** Records what the user did on each device. It does not use the merge rules under test. */
export function createHistory() {
  const history = {
    /** Every text that the user wrote. */
    writtenTexts: new Set(),
    /** Texts that the user overwrote or erased on a device that was showing them. */
    discardedTexts: new Set(),
    /** By `kind id`: the latest action that created, moved or imported the record. */
    lastPlacements: new Map(),
    /** By `kind id`: the stamp of the latest erasure. */
    lastErasures: new Map(),
  };
  const pendingErasures = [];

  function recordAction(kind, id, before, after) {
    const [textBefore, textAfter] = [before, after].map(
      (item) => item && isItem(item) && wordsOf(item),
    );
    if (textBefore && textBefore !== textAfter) history.discardedTexts.add(textBefore);
    if (textAfter) history.writtenTexts.add(textAfter);
    if (!after) return pendingErasures.push({ kind, id });

    const isMoved = before?.state !== after.state || before?.trashedAt !== after.trashedAt;
    if (isItem(after) && !isMoved) return;
    const key = `${kind} ${id}`;
    const stamp = isItem(after) ? `${after.stateAt} ${after.stateBy}` : formatStamp(after);
    if (stamp > (history.lastPlacements.get(key)?.stamp ?? '')) {
      history.lastPlacements.set(key, { stamp, isArchived: belongsToArchive(after) });
    }
  }

  return {
    ...history,
    /** Returns the `changed` listener of one device. */
    createListener() {
      const visibleRecords = new Map();
      return ({ origin, records }) => {
        for (const [kind, recordsById] of Object.entries(records)) {
          for (const [id, record] of recordsById) {
            // A photo record's lifetime follows its item, so it is not an action of its own.
            if (origin !== 'sync' && kind !== 'photo')
              recordAction(kind, id, visibleRecords.get(`${kind} ${id}`), record);
            visibleRecords.set(`${kind} ${id}`, record);
          }
        }
      };
    },
    /** Reads the stamps of the tombstones that the last action wrote in `library`. */
    async recordErasures(library) {
      for (const { kind, id } of pendingErasures.splice(0)) {
        const key = `${kind} ${id}`;
        const tombstone = (await library.tombstones(kind, [id])).get(id);
        if (tombstone && formatStamp(tombstone) > (history.lastErasures.get(key) ?? '')) {
          history.lastErasures.set(key, formatStamp(tombstone));
        }
      }
    },
  };
}
