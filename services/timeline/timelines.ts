import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import type { Timeline } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';
import type { Core } from '@/services/core';
import type { Language } from '@/services/language';
import type { Reader } from '@/services/library/reader';
import { readNextSortIndex } from '@/services/library/sort-index';
import type { Transaction } from '@/services/library/transaction';

export type TimelineFields = Pick<Timeline, 'name' | 'icon'>;

/** The Default Timeline's name is translated, not stored. */
export function getTimelineName({ t }: Language, timeline: Pick<Timeline, 'id' | 'name'>): string {
  return timeline.id === DEFAULT_TIMELINE_ID ? t('common.defaultTimeline') : timeline.name;
}

export function isSameTimelineName(name: string, otherName: string): boolean {
  const normalize = (text: string) => text.normalize('NFKC').trim().toLowerCase();
  return normalize(name) === normalize(otherName);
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
