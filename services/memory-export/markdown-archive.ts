import type { IsoDate } from '@/domain/calendar/iso-date';
import { renderMarkdownYear, type MarkdownMemory } from '@/domain/memory-export/markdown';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import type { Services } from '@/services';
import { removePreviousExports, withExportFile } from '@/services/export-file';
import { readPhotoBytes } from '@/services/photos/export-source';
import type { FileType } from '@/services/ports/sharing';
import type { Task } from '@/services/task';
import { getTimelineName, listTimelines } from '@/services/timeline/timelines';
import { createZipWriter, type ZipWriter } from '@/services/zip';

import { deliverFile, type ExportDestination, type MemoryExportResult } from './deliver';
import { listTimelineYears, readYearEntries, type ExportedEntry } from './entries';

const ZIP_TYPE: FileType = { mimeType: 'application/zip', uti: 'public.zip-archive' };
const FILE_EXTENSION = '.zip';

/** Names each photo by its date and its position within that date. */
function createPhotoWriter(services: Services, zip: ZipWriter) {
  const countsByDate = new Map<IsoDate, number>();
  let missingCount = 0;
  return {
    getMissingCount: () => missingCount,
    /** Returns the paths of the photos that were available. */
    async addPhotos({ date, photoIds }: ExportedEntry, task: Task): Promise<string[]> {
      const paths: string[] = [];
      for (const [index, id] of photoIds.entries()) {
        const step = task.createStep(index, photoIds.length);
        const bytes = await readPhotoBytes(services, id, step);
        if (!bytes) {
          missingCount++;
          continue;
        }
        const position = (countsByDate.get(date) ?? 0) + 1;
        countsByDate.set(date, position);
        const path = `photos/${date}-${String(position).padStart(2, '0')}.jpg`;
        await zip.addEntry(path, bytes, 'STORE', step);
        paths.push(path);
      }
      await task.reportProgress(1);
      return paths;
    },
  };
}

/** Empty if there is only one timeline, whose name would add nothing. */
async function readTimelineNames({ library, language }: Services): Promise<Map<string, string>> {
  const timelines = await listTimelines(library);
  if (timelines.length === 1) return new Map();
  return new Map(timelines.map((timeline) => [timeline.id, getTimelineName(language(), timeline)]));
}

async function writeArchive(
  services: Services,
  zip: ZipWriter,
  task: Task,
): Promise<MemoryExportResult> {
  const { format } = services.language();
  const timelineNames = await readTimelineNames(services);
  const years = [...new Set((await listTimelineYears(services.library)).map(({ year }) => year))];
  const photoWriter = createPhotoWriter(services, zip);

  for (const [yearIndex, year] of years.entries()) {
    const yearTask = task.createStep(yearIndex, years.length);
    const entries = await readYearEntries(services, year);
    const memories: MarkdownMemory[] = [];
    for (const [index, entry] of entries.entries()) {
      memories.push({
        heading: format.date(entry.date, 'spoken'),
        caption: [
          timelineNames.get(entry.timelineId) ?? timelineNames.get(DEFAULT_TIMELINE_ID),
          entry.linkedDay,
        ]
          .filter(Boolean)
          .join(' · '),
        text: entry.text,
        photoPaths: await photoWriter.addPhotos(entry, yearTask.createStep(index, entries.length)),
      });
    }
    const markdown = new TextEncoder().encode(renderMarkdownYear(year, memories));
    await zip.addEntry(`${year}.md`, markdown, 'DEFLATE', yearTask);
  }
  await zip.writeDirectory();
  return { missingPhotoCount: photoWriter.getMissingCount() };
}

/** Streams every active entry into a zip, as one Markdown file for each year beside the photos. */
export async function exportMarkdownArchive(
  services: Services,
  destination: ExportDestination,
  task: Task,
): Promise<MemoryExportResult> {
  const { files } = services.ports;
  await removePreviousExports(files, FILE_EXTENSION);
  return withExportFile(
    services,
    { labels: ['Markdown'], extension: FILE_EXTENSION },
    async (path) => {
      const sink = await files.openSink(path);
      const result = await writeArchive(services, createZipWriter(sink), task).finally(() =>
        sink.close(),
      );
      await deliverFile(services, path, ZIP_TYPE, destination);
      return result;
    },
  );
}
