import { commitImport } from '@/services/import/commit';
import { buildPreview, getDefaultSelection } from '@/services/import/preview';
import { readImportFile } from '@/services/import/read-file';
import { createTask } from '@/services/task';
import { createMemorySource } from '@/test/support/bytes';

/** Returns the preview of `content`, with its candidates and message codes as plain lists. */
export async function previewContent(services, content, options = {}) {
  const source = createMemorySource(Buffer.from(content));
  const file = await readImportFile('Journal', source, createTask());
  const preview: any = await buildPreview(services, file, options, createTask());
  return {
    ...preview,
    file,
    candidates: preview.items?.map(({ candidate }) => candidate),
    skipCodes: preview.skippedRecords?.map(({ reason }) => reason.code),
    noticeCodes: preview.notices?.map(({ code }) => code),
  };
}

export async function importContent(services, content, task = createTask()) {
  const preview = await previewContent(services, content, { dateOrder: 'dayFirst' });
  const selectedIds = getDefaultSelection(preview);
  const selectedItems = preview.items.filter(({ id }) => selectedIds.has(id));
  return commitImport(services, preview.file, selectedItems, task);
}
