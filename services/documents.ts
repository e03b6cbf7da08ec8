import type { Core } from './core';
import type { DocumentReference } from './ports/documents';
import type { ByteSource } from './ports/files';
import type { Task } from './task';

const DECODE_CHUNK_SIZE = 64 * 1024;

export function pickDocument({ ports, lock }: Core): Promise<DocumentReference | null> {
  return lock.duringSystemPrompt(() => ports.documents.pick());
}

/** Opens `document` for the duration of `readSource`. */
export async function readDocument<Result>(
  { ports, events }: Core,
  document: DocumentReference,
  task: Task,
  readSource: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const pendingSource = ports.documents.open(document);
  try {
    return await readSource(await task.waitFor(pendingSource));
  } finally {
    // Not awaited: after a cancellation the copy may still be in progress.
    // A failure to open has been thrown above, and leaves nothing to close.
    pendingSource
      .then(
        (source) => source.close(),
        () => undefined,
      )
      .catch((error: unknown) => events.emit('problem', { title: 'backup.cleanupFailed', error }));
  }
}

/**
 * Strips a byte order mark, and throws a TypeError on invalid UTF-8. Decodes in chunks because
 * TextDecoder is implemented in JavaScript on phones.
 */
export async function decodeUtf8(bytes: Uint8Array, task: Task): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_SIZE) {
    parts.push(
      decoder.decode(bytes.subarray(offset, offset + DECODE_CHUNK_SIZE), { stream: true }),
    );
    await task.reportProgress(offset / bytes.length);
  }
  parts.push(decoder.decode());
  return parts.join('');
}
