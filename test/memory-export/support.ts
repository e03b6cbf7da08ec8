import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import { exportYearBook } from '@/services/memory-export/book';
import { exportMarkdownArchive } from '@/services/memory-export/markdown-archive';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { photoPath } from '@/services/photos/paths';
import { createTask } from '@/services/task';
import { createPhone } from '@/test/support/phone';

const ARCHIVED = { state: 'archived' };
const TRASHED = { state: 'trashed', trashedFrom: 'active', trashedAt: '2027-01-06T12:00:00.000Z' };

/** Every text that an export must omit is "Secret". */
export const LIBRARY_WITH_SECRETS = {
  days: [ARCHIVED, TRASHED].map((placement) => ({
    ...placement,
    id: placement.state,
    title: 'Secret',
    date: '2026-03-01',
  })),
  goals: [ARCHIVED, TRASHED].map((placement) => ({
    ...placement,
    id: placement.state,
    title: 'Secret',
  })),
  checkIns: [ARCHIVED, TRASHED].map(({ state }) => ({ goalId: state, day: '2026-03-01' })),
  entries: [ARCHIVED, TRASHED].flatMap((placement) => [
    { ...placement, date: '2026-03-01', text: 'Secret' },
    { date: '2026-03-02', text: 'Visible', dayId: placement.state },
  ]),
};

/** The content of each photo's file is its id. */
export async function createSeededPhone(seed) {
  const phone = await createPhone();
  await phone.seed(seed);
  for (const { id } of seed.photos ?? [])
    await phone.ports.files.write(photoPath(id), Buffer.from(id));
  return phone;
}

export async function exportZip(phone, task = createTask()) {
  const result = await exportMarkdownArchive(phone, 'shareSheet', task);
  const zip = await JSZip.loadAsync(readFileSync(phone.ports.sharing.shared.at(-1).path));
  return {
    ...result,
    names: Object.keys(zip.files).sort(),
    readText: (name) => zip.file(name).async('string'),
  };
}

/** `volumes` holds the HTML of each. */
export async function exportBook(phone, year = '2026') {
  const result = await exportYearBook(
    phone,
    { timelineId: DEFAULT_TIMELINE_ID, year },
    'shareSheet',
    createTask(),
  );
  return {
    ...result,
    volumes: phone.ports.sharing.shared.map(({ path }) => readFileSync(path, 'utf8')),
  };
}
