import {
  CALENDAR_FOOTER,
  CALENDAR_HEADER,
  serializeDay,
  serializeMoment,
} from '@/domain/export/icalendar';

import type { Core } from './core';
import { AppError } from './errors';
import type { FilePath } from './ports/files';
import type { Task } from './task';

// Deleted at the next launch, because the receiving app may read it after `share` resolves.
const EXPORT_PATH: FilePath = 'scratch/countdown-memory.ics';
const CALENDAR_TYPE = { mimeType: 'text/calendar', uti: 'com.apple.ical.ics' };

/** Writes the active Days and Moments to an iCalendar file and opens the share sheet. */
export async function exportCalendar(core: Core, task: Task): Promise<void> {
  const { library, lock, ports, time } = core;
  const days = await library.select('day', "WHERE state = 'active' ORDER BY sortIndex, id");
  const moments = await library.select('moment', "WHERE state = 'active' ORDER BY targetAt");
  if (days.length + moments.length === 0) throw new AppError('importing.export.empty');

  const categories = await library.select('category');
  const categoryNameById = new Map(categories.map(({ id, name }) => [id, name]));
  const context = { now: time.now(), today: time.today(), categoryNameById };
  const parts = [CALENDAR_HEADER];
  for (const [index, day] of days.entries()) {
    parts.push(serializeDay(day, context));
    await task.reportProgress(index / days.length);
  }
  for (const moment of moments) parts.push(serializeMoment(moment, context));
  parts.push(CALENDAR_FOOTER);

  await ports.files.write(EXPORT_PATH, new TextEncoder().encode(parts.join('')));
  await task.reportProgress(1);
  await lock.duringSystemPrompt(() => ports.sharing.share(EXPORT_PATH, CALENDAR_TYPE));
}
