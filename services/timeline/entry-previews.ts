import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import type { Entry } from '@/domain/records/kinds';
import type { Reader } from '@/services/library/reader';
import type { SqlValue } from '@/services/ports/database';

// More code points than three lines hold in the widest column.
const EXCERPT_LENGTH = 320;

/** The part of an entry that a list row shows. */
export interface EntryPreview extends Pick<Entry, 'id' | 'date' | 'photoIds' | 'dayId'> {
  readonly excerpt: string;
}

type PreviewRow = Omit<EntryPreview, 'photoIds'> & { readonly photoIds: string };

/**
 * Returns an SQL condition for a timeline's active entries, with `timelineId` as its one parameter.
 * The Default Timeline also matches entries whose timeline does not exist on this device.
 */
export function buildTimelineCondition(timelineId: string): string {
  return timelineId === DEFAULT_TIMELINE_ID
    ? `state = 'active' AND timelineId NOT IN (SELECT id FROM timelines WHERE id <> ?)`
    : `state = 'active' AND timelineId = ?`;
}

/** An SQL expression for the id of the timeline that lists an entry, by the same rule. */
export const LISTED_TIMELINE_ID = `iif(timelineId IN (SELECT id FROM timelines), timelineId, '${DEFAULT_TIMELINE_ID}')`;

export async function selectEntryPreviews(
  reader: Reader,
  clause: string,
  params: readonly SqlValue[],
): Promise<EntryPreview[]> {
  const rows = await reader.all<PreviewRow>(
    `SELECT id, date, dayId, photoIds, substr(text, 1, ${EXCERPT_LENGTH}) AS excerpt FROM entries ${clause}`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    excerpt: row.excerpt.trim().replace(/\n\s+/g, '\n'),
    photoIds: JSON.parse(row.photoIds) as string[],
  }));
}
