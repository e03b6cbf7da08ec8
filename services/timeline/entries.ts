import { isIsoDate } from '@/domain/calendar/iso-date';
import { DEFAULT_ENTRY } from '@/domain/records/defaults';
import type { Unstamped } from '@/domain/records/kinds';
import type { Services } from '@/services';
import type { Core } from '@/services/core';
import { requireItem } from '@/services/items/move';

import { getNewDraftKey, isNewDraftKey, readDrafts } from './drafts';
import type { EditTarget } from './edit-session';

/** Unvalidated values, usually from a link's query string. */
export interface NewEntryParams {
  readonly timelineId?: unknown;
  readonly date?: unknown;
  /** The Day to link. It is ignored unless that Day is active. */
  readonly dayId?: unknown;
  /** The draft to continue. */
  readonly draftKey?: string;
}

/** Returns a version 7 UUID, whose timestamp prefix sorts entries of one date by creation time. */
export function createEntryId({ time, ports }: Core): string {
  const timestamp = Math.floor(time.now()).toString(16).padStart(12, '0');
  const randomSuffix = ports.device.randomId().slice(-21);
  return `${timestamp.slice(0, 8)}-${timestamp.slice(8)}-7${randomSuffix}`;
}

/** An invalid `date` becomes today; an unknown or read-only `timelineId`, the Default Timeline. */
export async function createBlankEntry(
  services: Services,
  { timelineId, date, dayId }: NewEntryParams,
): Promise<Unstamped<'entry'>> {
  const { library, pack, time } = services;
  const isWritableTimeline =
    typeof timelineId === 'string' &&
    (await pack.owned()) &&
    (await library.get('timeline', timelineId)) !== undefined;
  const day = typeof dayId === 'string' ? await library.get('day', dayId) : undefined;
  return {
    ...DEFAULT_ENTRY,
    id: createEntryId(services),
    dayId: day?.state === 'active' ? day.id : null,
    date: typeof date === 'string' && isIsoDate(date) ? date : time.today(),
    timelineId: isWritableTimeline ? timelineId : DEFAULT_ENTRY.timelineId,
  };
}

/** Continues the draft that `params` names. Otherwise it starts a new one and keeps the others. */
export async function createNewEntryTarget(
  services: Services,
  params: NewEntryParams,
): Promise<EditTarget> {
  const entry = await createBlankEntry(services, params);
  const { draftKey } = params;
  if (typeof draftKey === 'string' && isNewDraftKey(draftKey)) {
    return { entry, draftKey, draft: (await readDrafts(services)).get(draftKey) };
  }
  return { entry, draftKey: getNewDraftKey(entry.id) };
}

export function moveEntryToTimeline({ library }: Core, id: string, timelineId: string) {
  return library.write(async (tx) => {
    const entry = await requireItem(tx, { kind: 'entry', id });
    await tx.save('entry', { ...entry, timelineId });
  });
}
