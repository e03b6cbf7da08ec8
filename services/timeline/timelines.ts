import { isoInstant } from '@/domain/calendar/local-time';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { placementAfter } from '@/domain/records/items';
import type { Timeline } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';
import type { Core } from '@/services/core';
import type { Language } from '@/services/language';
import type { Reader } from '@/services/library/reader';
import { readNextSortIndex } from '@/services/library/sort-index';
import type { Transaction } from '@/services/library/transaction';
import { BELONGS_TO_ARCHIVE } from '@/services/library/tables';

export type TimelineFields = Pick<Timeline, 'name' | 'icon'>;

/** What happens to the entries of a deleted timeline. */
export type EntryDisposition = 'trash' | 'moveToDefault';

const DELETE_BATCH_SIZE = 500;
// Listing the states lets SQLite use the (state, timelineId) index.
const IN_TIMELINE = `state IN ('active', 'archived', 'trashed') AND timelineId = ?`;

/** The Default Timeline's name is translated, not stored. */
export function getTimelineName({ t }: Language, timeline: Pick<Timeline, 'id' | 'name'>): string {
  return timeline.id === DEFAULT_TIMELINE_ID ? t('common.defaultTimeline') : timeline.name;
}

/** Returns undefined unless both fields are valid. */
export function parseTimelineFields(fields: Partial<TimelineFields>): TimelineFields | undefined {
  const schema = SCHEMAS.timeline.pick(['name', 'icon']);
  return schema.isValidSync(fields, { strict: true }) ? fields : undefined;
}

/** Returns the Default Timeline first, then the others in creation order. */
export function listTimelines(reader: Reader): Promise<Timeline[]> {
  return reader.select('timeline', 'ORDER BY id <> ?, sortIndex, id', [DEFAULT_TIMELINE_ID]);
}

export async function insertTimeline(tx: Transaction, id: string, { name, icon }: TimelineFields) {
  const sortIndex = await readNextSortIndex(tx, 'timeline');
  await tx.save('timeline', { id, name, icon, sortIndex, isDefault: false });
}

/** Updates the timeline with this id, or creates it. */
export function saveTimeline({ library }: Core, id: string, fields: TimelineFields): Promise<void> {
  return library.write(async (tx) => {
    const stored = await tx.get('timeline', id);
    if (stored) await tx.save('timeline', { ...stored, ...fields });
    else await insertTimeline(tx, id, fields);
  });
}

async function eraseTimeline(tx: Transaction, id: string, disposition: EntryDisposition) {
  // Erased first, so that the pack guard no longer treats its entries as read-only.
  await tx.erase('timeline', [id]);
  const now = isoInstant(tx.author.now);
  const readBatch = () =>
    tx.select('entry', `WHERE ${IN_TIMELINE} LIMIT ${DELETE_BATCH_SIZE}`, [id]);
  for (let batch = await readBatch(); batch.length > 0; batch = await readBatch()) {
    await tx.saveAll(
      'entry',
      batch.map((entry) => ({
        ...entry,
        ...(disposition === 'trash' && placementAfter(entry, 'trash', now)),
        timelineId: DEFAULT_TIMELINE_ID,
      })),
    );
  }
}

/** Returns false, changing nothing, when the user cancels the Archive Lock prompt. */
export async function deleteTimeline(
  { library, lock }: Core,
  id: string,
  disposition: EntryDisposition,
): Promise<boolean> {
  const commitDeletion = () => library.write((tx) => eraseTimeline(tx, id, disposition));
  const archivedCount = await library.count(
    'entry',
    `WHERE ${IN_TIMELINE} AND ${BELONGS_TO_ARCHIVE}`,
    [id],
  );
  if (archivedCount > 0) return (await lock.runAuthenticated(commitDeletion)) !== 'cancelled';
  await commitDeletion();
  return true;
}
