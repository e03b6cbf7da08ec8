import { KINDS, type Kind } from '@/domain/records/kinds';
import type { Events } from '@/services/events';

import { recordChange, type ChangeSet, type Origin } from './changes';

/** Receives the changes of one committed transaction. */
export type CommitHandler = (changes: ChangeSet) => void;

interface ChangePublisher {
  /** Emits `changed` at once. */
  publish: CommitHandler;
  /** Merges every commit that `work` reports into one `changed` event, emitted when it settles. */
  publishMerged<Result>(
    origin: Origin,
    work: (onCommit: CommitHandler) => Promise<Result>,
  ): Promise<Result>;
}

function copyChanges(
  from: ChangeSet,
  to: ChangeSet,
  isIncluded: (kind: Kind, id: string) => boolean,
) {
  for (const kind of KINDS) {
    for (const [id, record] of from.records[kind] ?? []) {
      if (isIncluded(kind, id)) recordChange<Kind>(to, kind, id, record);
    }
  }
}

export function createChangePublisher(events: Events): ChangePublisher {
  const pendingSets = new Set<ChangeSet>();

  /** A pending set must not announce an older version of a record after a newer one. */
  function refreshPendingSets(committed: ChangeSet) {
    for (const pending of pendingSets) {
      copyChanges(committed, pending, (kind, id) => pending.records[kind]?.has(id) ?? false);
    }
  }

  function emitUnlessEmpty(changes: ChangeSet) {
    if (Object.keys(changes.records).length > 0) events.emit('changed', changes);
  }

  return {
    publish(changes) {
      refreshPendingSets(changes);
      emitUnlessEmpty(changes);
    },
    async publishMerged(origin, work) {
      const pending: ChangeSet = { origin, records: {} };
      pendingSets.add(pending);
      try {
        return await work((committed) => {
          refreshPendingSets(committed);
          copyChanges(committed, pending, () => true);
        });
      } finally {
        pendingSets.delete(pending);
        emitUnlessEmpty(pending);
      }
    },
  };
}
