import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import type { Entry } from '@/domain/records/kinds';
import { AppError } from '@/services/errors';
import type { Guard } from '@/services/library/transaction';

const isRestore = (before: Entry | undefined, after: Entry) =>
  before?.state === 'trashed' && after.state !== 'trashed';

/** Protects the Default Timeline, and makes the other timelines read-only without the pack. */
export function createPackGuard(isPackOwned: () => Promise<boolean>): Guard {
  return async (edit, reader, origin) => {
    if (origin !== 'owner' && origin !== 'cascade') return;
    if (edit.kind === 'timeline') {
      if (edit.before?.id === DEFAULT_TIMELINE_ID) throw new AppError('timeline.defaultIsFixed');
      if (edit.after && !(await isPackOwned())) throw new AppError('pack.required');
    }
    // A read-only timeline can be deleted together with its entries.
    if (origin === 'cascade') return;
    // Erasing and restoring stay allowed: a refused restore would end in the 30-day purge.
    if (edit.kind === 'entry' && edit.after && !isRestore(edit.before, edit.after)) {
      const extraTimelineIds = [edit.before ?? edit.after, edit.after]
        .map((entry) => entry.timelineId)
        .filter((id) => id !== DEFAULT_TIMELINE_ID);
      if (extraTimelineIds.length === 0 || (await isPackOwned())) return;
      // An entry whose timeline does not exist belongs to the Default Timeline.
      const extraTimelines = await reader.getMany('timeline', extraTimelineIds);
      if (extraTimelines.size > 0) throw new AppError('pack.readOnlyMessage');
    }
  };
}
