import { splitPath, type FilePath, type Files } from '@/services/ports/files';
import type { Sharing } from '@/services/ports/sharing';

import type { Basics } from './basics';

const KEEP_COPY_MS = 600_000;

export async function download(files: Files, path: FilePath): Promise<void> {
  // A copy, since the app may remove its file while the browser is still saving it.
  const { body } = await fetch(await files.uri(path));
  const headers = { 'Content-Type': 'application/octet-stream' };
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    await new Response(body?.pipeThrough(new TransformStream()), { headers }).blob(),
  );
  link.download = splitPath(path)[1];
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_COPY_MS);
}

export function createDevSharing({ files }: Basics): Sharing {
  return { share: (path) => download(files, path) };
}
