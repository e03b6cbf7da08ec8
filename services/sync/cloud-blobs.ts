import { IN_LIST, type Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import type { CloudBlob } from '@/services/ports/sync-store';

// The `cloud_blobs` table mirrors the cloud's listing as of the stored cursor.

export async function insertBlobs(tx: Transaction, blobs: readonly CloudBlob[]): Promise<void> {
  if (blobs.length === 0) return;
  await tx.run(
    `INSERT OR IGNORE INTO cloud_blobs (ref, type, id, size)
     SELECT value ->> 'ref', value ->> 'type', value ->> 'id', value ->> 'size' FROM json_each(?)`,
    [JSON.stringify(blobs)],
  );
}

export async function deleteBlobs(tx: Transaction, refs: readonly string[]): Promise<void> {
  if (refs.length === 0) return;
  await tx.run(`DELETE FROM cloud_blobs WHERE ref ${IN_LIST}`, [JSON.stringify(refs)]);
}

export async function findPhotoRef(reader: Reader, photoId: string): Promise<string | undefined> {
  const [row] = await reader.all<{ ref: string }>(
    "SELECT ref FROM cloud_blobs WHERE type = 'photo' AND id = ?",
    [photoId],
  );
  return row?.ref;
}
