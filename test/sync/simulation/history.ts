import { getStamp } from '@/domain/records/history';
import { belongsToArchive, isItem, photoIdsOf } from '@/domain/records/items';

/** Checked through `moves`, or derived by the write path. */
const UNTRACKED_FIELDS = /^(updated(At|By)|history|state(At)?|trashed(At|From)|copyOf)$/;
/** An edit to one field of a set also sets the others. */
const LINKED_FIELDS = [
  /^(date|yearKnown|isLunar|lunar\w+|repeat\w*|weekendShift|previousStarts)$/,
  /^(targetAt|startedAt|timeZone|timerSeconds)$/,
  /^(amount|isSkipped)$/,
];

/** Each text and photo id in `record`. The simulation never uses one twice. */
export function listContent(record) {
  if (!record) return [];
  const texts = [record.title, record.text, ...(record.note?.split('\n') ?? [])];
  return [...texts, ...(isItem(record) ? photoIdsOf(record) : [])].filter(Boolean);
}

function listEditedFields(before, after) {
  const names = Object.keys(after).filter((name) => !UNTRACKED_FIELDS.test(name));
  const changed = names.filter(
    (name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]),
  );
  const linkedSets = LINKED_FIELDS.filter((set) => changed.some((name) => set.test(name)));
  return names.filter((name) => changed.includes(name) || linkedSets.some((set) => set.test(name)));
}

/** Only tells one move from another. Its content is never compared. */
const getMoveId = (version) => {
  const { writer, sequence } = getStamp(version, 'state');
  return `${writer} ${sequence}`;
};

function append(listsByKey, key, value) {
  listsByKey.set(key, [...(listsByKey.get(key) ?? []), value]);
}

/** Records what the user did on each device, in true time. It does not use the merge rules. */
export function createHistory(clock) {
  const history = {
    writtenContent: new Set(),
    /** Content that the user overwrote or erased on a device that was showing it. */
    discardedContent: new Set(),
    /** By `kind id field`: each `{ time, value }` that the user set on a stored record. */
    fieldEdits: new Map(),
    /** By `kind id`: each action that created, moved, imported or erased the record. */
    moves: new Map(),
    /** By the id of a Trash copy. A restore clears its `copyOf`. */
    originalIds: new Map(),
  };

  function recordMove(key, before, after, origin) {
    // A backup adds a check-in with its original stamp, which repeats that move.
    if (after && history.moves.get(key)?.some(({ id }) => id === getMoveId(after))) return;
    const replacedMove = history.moves
      .get(key)
      ?.find(({ id }) => before && id === getMoveId(before));
    if (replacedMove) replacedMove.isReplaced = true;
    append(history.moves, key, {
      id: after && getMoveId(after),
      time: clock.now,
      origin,
      isCreation: !before,
      isErasure: !after,
      isTrashed: after?.state === 'trashed',
      isArchived: Boolean(after && belongsToArchive(after)),
    });
  }

  function recordAction(key, before, after, origin) {
    for (const content of listContent(after)) history.writtenContent.add(content);
    for (const content of listContent(before)) {
      if (!listContent(after).includes(content)) history.discardedContent.add(content);
    }
    if (!before || !after || getMoveId(before) !== getMoveId(after)) {
      recordMove(key, before, after, origin);
    }
    for (const name of before && after ? listEditedFields(before, after) : []) {
      append(history.fieldEdits, `${key} ${name}`, { time: clock.now, value: after[name] });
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
            const key = `${kind} ${id}`;
            // A photo record's lifetime follows its item, so it is not an action of its own.
            if (origin !== 'sync' && kind !== 'photo') {
              recordAction(key, visibleRecords.get(key), record, origin);
            }
            if (record?.copyOf) history.originalIds.set(id, record.copyOf);
            visibleRecords.set(key, record);
          }
        }
      };
    },
  };
}
