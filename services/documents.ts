import type { Core } from './core';
import type { DirectoryReference, DocumentReference } from './ports/documents';
import type { ByteSource } from './ports/files';
import type { Task } from './task';

export function pickDocument({ ports, lock }: Core): Promise<DocumentReference | null> {
  return lock.duringSystemPrompt(() => ports.documents.pick());
}

export async function pickDirectory({
  ports,
  lock,
  appLock,
}: Core): Promise<DirectoryReference | null> {
  const directory = await lock.duringSystemPrompt(() => ports.documents.pickDirectory());
  // An abandoned picker stays above the lock screen, where anyone could start the export.
  await appLock.waitUntilUnlocked();
  return directory;
}

/** Never throws: a failure to delete the local copy is reported as a problem. */
export function closeDocument({ events }: Core, source: ByteSource): void {
  source
    .close()
    .catch((error: unknown) => events.emit('problem', { title: 'backup.cleanupFailed', error }));
}

/** The caller must pass the result to `closeDocument`. */
export async function openDocument(
  core: Core,
  document: DocumentReference,
  task: Task,
): Promise<ByteSource> {
  const pendingSource = core.ports.documents.open(document);
  try {
    return await task.waitFor(pendingSource);
  } catch (error) {
    // After a cancellation the copy continues, so its source is closed once it arrives.
    pendingSource.then(
      (source) => closeDocument(core, source),
      () => undefined,
    );
    throw error;
  }
}

/** Opens `document` for the duration of `readSource`. */
export async function readDocument<Result>(
  core: Core,
  document: DocumentReference,
  task: Task,
  readSource: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const source = await openDocument(core, document, task);
  try {
    return await readSource(source);
  } finally {
    closeDocument(core, source);
  }
}
