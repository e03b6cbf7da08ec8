import type { Core } from '@/services/core';
import type { DirectoryReference } from '@/services/ports/documents';
import type { FilePath } from '@/services/ports/files';
import type { FileType } from '@/services/ports/sharing';

export type ExportDestination = DirectoryReference | 'shareSheet';

export interface MemoryExportResult {
  readonly missingPhotoCount: number;
}

export function deliverFile(
  { ports, lock }: Core,
  path: FilePath,
  type: FileType,
  destination: ExportDestination,
): Promise<void> {
  return destination === 'shareSheet'
    ? lock.duringSystemPrompt(() => ports.sharing.share(path, type))
    : ports.documents.moveToDirectory(path, destination);
}
