import { serializeDay, serializeMoment } from '@/domain/export/icalendar';
import type { ItemRef } from '@/domain/records/kinds';
import { shareCalendarEvents } from '@/services/calendar-export';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';

import { requireAccessibleItem } from './card';

/** Shares one active Day or Moment as an iCalendar file, without its category. */
export async function sendEvent(
  core: Core,
  itemRef: ItemRef<'day' | 'moment'>,
  { includesNote }: { readonly includesNote: boolean },
): Promise<void> {
  const item = await requireAccessibleItem(core, itemRef);
  if (item.state !== 'active') throw new AppError('studio.send.archived');

  const now = core.time.now();
  const context = { now, today: core.time.today(), includesNotes: includesNote };
  const event = 'targetAt' in item ? serializeMoment(item, context) : serializeDay(item, context);
  // A unique path, so that an app that reads its file late never gets a later one.
  await shareCalendarEvents(core, [event], `scratch/event-${now}.ics`);
}
