import { serializeCalendar, serializeDay, serializeMoment } from '@/domain/export/icalendar';

import type { Core } from './core';
import { AppError } from './errors';
import { selectInBatches } from './library/select-in-batches';
import type { FilePath } from './ports/files';
import type { Task } from './task';

const EXPORT_PATH: FilePath = 'scratch/countdown-memory.ics';
const CALENDAR_TYPE = { mimeType: 'text/calendar', uti: 'com.apple.ical.ics' };

/**
 * Writes serialized `events` to the scratch file `path` and opens the share sheet. The file is
 * deleted at the next launch, because the receiving app may read it after `share` resolves.
 */
export async function shareCalendarEvents(
  { lock, ports }: Core,
  events: readonly string[],
  path: FilePath,
): Promise<void> {
  await ports.files.write(path, new TextEncoder().encode(serializeCalendar(events)));
  await lock.duringSystemPrompt(() => ports.sharing.share(path, CALENDAR_TYPE));
}

/** Shares the active Days and Moments, with their notes. */
export async function exportCalendar(core: Core, task: Task): Promise<void> {
  const { library, time } = core;
  const where = "state = 'active'";
  const days = await selectInBatches(library, 'day', { where, orderBy: 'sortIndex, id' });
  const moments = await selectInBatches(library, 'moment', { where, orderBy: 'targetAt, id' });
  const itemCount = days.length + moments.length;
  if (itemCount === 0) throw new AppError('importing.export.empty');

  const categories = await library.select('category');
  const categoryNameById = new Map(categories.map(({ id, name }) => [id, name]));
  const context = { now: time.now(), today: time.today(), includesNotes: true, categoryNameById };
  const events: string[] = [];
  for (const day of days) {
    events.push(serializeDay(day, context));
    await task.reportProgress(events.length / itemCount);
  }
  for (const moment of moments) {
    events.push(serializeMoment(moment, context));
    await task.reportProgress(events.length / itemCount);
  }
  await shareCalendarEvents(core, events, EXPORT_PATH);
}
