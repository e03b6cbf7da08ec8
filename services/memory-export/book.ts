import sumBy from 'lodash/sumBy';

import { dateParts } from '@/domain/calendar/iso-date';
import {
  renderBookHtml,
  type BookMemory,
  type BookPhoto,
  type BookVolume,
} from '@/domain/memory-export/book-html';
import { BOOK_PAGE } from '@/domain/memory-export/book-style';
import {
  chooseCoverPhotoId,
  FULL_WIDTH_PIXEL_COUNT,
  getPhotoPixelCount,
  groupByMonth,
  splitIntoVolumes,
} from '@/domain/memory-export/volumes';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import type { Services } from '@/services';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { removePreviousExports, withExportFile } from '@/services/export-file';
import type { Language } from '@/services/language';
import type { FileType } from '@/services/ports/sharing';
import type { Task } from '@/services/task';

import { loadBookPhoto } from './book-photos';
import { deliverFile, type ExportDestination, type MemoryExportResult } from './deliver';
import { readYearEntries, type ExportedEntry, type TimelineYear } from './entries';
import { readYearReview, type YearReview } from './year-review';

const PDF_TYPE: FileType = { mimeType: 'application/pdf', uti: 'com.adobe.pdf' };
const FILE_EXTENSION = '.pdf';
const EMPTY_REVIEW: YearReview = { dayRows: [], goalRows: [], checkInCount: 0 };

type CountName = 'memories' | 'photos' | 'daysReached' | 'checkIns';

interface BookContent {
  readonly year: string;
  readonly timelineName: string;
  readonly volumes: readonly ExportedEntry[][];
  readonly review: YearReview;
}

export interface BookSummary {
  readonly entryCount: number;
  readonly photoCount: number;
  readonly volumeCount: number;
  readonly coverPhotoId: string | undefined;
}

const countPhotos = (entries: readonly ExportedEntry[]) =>
  sumBy(entries, ({ photoIds }) => photoIds.length);

/** "148 memories · 311 photos". Omits a count of zero. */
export function formatBookCounts(
  { t }: Language,
  counts: Partial<Record<CountName, number>>,
): string {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`exporting.counts.${name as CountName}`, { count }))
    .join(' · ');
}

export async function readBookSummary(
  core: Core,
  timelineId: string,
  year: string,
): Promise<BookSummary> {
  const entries = await readYearEntries(core, year, timelineId);
  const volumes = splitIntoVolumes(entries);
  return {
    entryCount: entries.length,
    photoCount: countPhotos(entries),
    volumeCount: volumes.length,
    coverPhotoId: chooseCoverPhotoId(volumes[0] ?? []),
  };
}

async function readBookContent(
  core: Core,
  { timelineId, year }: TimelineYear,
  task: Task,
): Promise<BookContent> {
  const timeline = await core.library.get('timeline', timelineId);
  const volumes = splitIntoVolumes(await readYearEntries(core, year, timelineId));
  if (!timeline || volumes.length === 0) throw new AppError('exporting.book.noMemories');
  const timelineName =
    timelineId === DEFAULT_TIMELINE_ID
      ? core.language().t('exporting.book.defaultName')
      : timeline.name;
  return { year, timelineName, volumes, review: await readYearReview(core, year, task) };
}

async function loadMemory(
  services: Services,
  entry: ExportedEntry,
  task: Task,
): Promise<ExportedEntry & BookMemory> {
  const { t, format } = services.language();
  const photos: BookPhoto[] = [];
  for (const [index, id] of entry.photoIds.entries()) {
    await task.reportProgress(index / entry.photoIds.length);
    const photo = await loadBookPhoto(services, id, getPhotoPixelCount(entry), task);
    if (photo) photos.push(photo);
  }
  await task.reportProgress(1);
  const heading = t('exporting.book.date', {
    weekday: format.date(entry.date, 'weekday'),
    day: dateParts(entry.date).day,
  });
  return { ...entry, heading, photos };
}

/** The year's review closes the last volume. */
async function loadVolume(services: Services, book: BookContent, volumeIndex: number, task: Task) {
  const language = services.language();
  const { t, format } = language;
  const entries = book.volumes[volumeIndex]!;
  const position = { number: volumeIndex + 1, total: book.volumes.length };
  const review = position.number === position.total ? book.review : EMPTY_REVIEW;

  const coverId = chooseCoverPhotoId(entries);
  const memories = [];
  for (const [index, entry] of entries.entries()) {
    memories.push(await loadMemory(services, entry, task.createStep(index, entries.length)));
  }
  const photoCount = sumBy(memories, ({ photos }) => photos.length);

  const volume: BookVolume = {
    languageCode: language.code,
    title: book.year,
    caption:
      position.total > 1
        ? `${book.timelineName} · ${t('exporting.book.volume', position)}`
        : book.timelineName,
    summaryLines: [
      formatBookCounts(language, { memories: entries.length, photos: photoCount }),
      formatBookCounts(language, {
        daysReached: review.dayRows.length,
        checkIns: review.checkInCount,
      }),
    ],
    coverPhoto: coverId
      ? await loadBookPhoto(services, coverId, FULL_WIDTH_PIXEL_COUNT, task)
      : null,
    months: groupByMonth(memories).map((month) => ({
      title: format.date(month[0]!.date, 'month'),
      memories: month,
    })),
    tables: [
      { title: t('exporting.book.daysReached'), rows: review.dayRows },
      { title: t('exporting.book.goalsKept'), rows: review.goalRows },
    ],
  };
  return { volume, missingPhotoCount: countPhotos(entries) - photoCount };
}

/** Returns the number of photos that the volume lacks. */
async function exportVolume(
  services: Services,
  book: BookContent,
  volumeIndex: number,
  destination: ExportDestination,
  task: Task,
): Promise<number> {
  const { printer } = services.ports;
  const theme = {
    accent: services.settings.current().accent,
    fontUris: await printer.readFontDataUris(),
  };
  const { volume, missingPhotoCount } = await loadVolume(
    services,
    book,
    volumeIndex,
    task.createSubtask(0, 0.85),
  );
  const labels = [`${book.year}-Book`];
  if (book.volumes.length > 1) labels.push(`Volume${volumeIndex + 1}`);

  await withExportFile(services, { labels, extension: FILE_EXTENSION }, async (path) => {
    await task.waitFor(printer.writePdf(renderBookHtml(volume, theme), BOOK_PAGE, path));
    await task.reportProgress(1);
    await deliverFile(services, path, PDF_TYPE, destination);
  });
  return missingPhotoCount;
}

/** Delivers one PDF for each volume, and holds one volume's photos in memory at a time. */
export async function exportYearBook(
  services: Services,
  selection: TimelineYear,
  destination: ExportDestination,
  task: Task,
): Promise<MemoryExportResult> {
  await removePreviousExports(services.ports.files, FILE_EXTENSION);
  const book = await readBookContent(services, selection, task.createSubtask(0, 0.05));
  const volumesTask = task.createSubtask(0.05, 1);
  let missingPhotoCount = 0;
  for (const index of book.volumes.keys()) {
    const step = volumesTask.createStep(index, book.volumes.length);
    missingPhotoCount += await exportVolume(services, book, index, destination, step);
  }
  return { missingPhotoCount };
}
