import { IN_LIST, type Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';
import type { CloudBlob, ListedBlob } from '@/services/ports/sync-store';

// `cloud_blobs` holds the cloud's listing as of the stored cursor, and this device's later uploads.

const TABLES_BY_REF = ['cloud_blobs', 'batch_records', 'batch_parents'];

export async function insertBlobs(tx: Transaction, blobs: readonly CloudBlob[]): Promise<void> {
  if (blobs.length === 0) return;
  await tx.run(
    `INSERT OR IGNORE INTO cloud_blobs (ref, type, id, size)
     SELECT value ->> 'ref', value ->> 'type', value ->> 'id', value ->> 'size' FROM json_each(?)`,
    [JSON.stringify(blobs, ['ref', 'type', 'id', 'size'])],
  );
}

export async function deleteBlobs(tx: Transaction, refs: readonly string[]): Promise<void> {
  if (refs.length === 0) return;
  for (const table of TABLES_BY_REF) {
    await tx.run(`DELETE FROM ${table} WHERE ref ${IN_LIST}`, [JSON.stringify(refs)]);
  }
}

export async function deleteAllBlobs(tx: Transaction): Promise<void> {
  for (const table of TABLES_BY_REF) await tx.run(`DELETE FROM ${table}`);
}

export async function findListedRefs(
  reader: Reader,
  refs: readonly string[],
): Promise<Set<string>> {
  const query = `SELECT ref FROM cloud_blobs WHERE ref ${IN_LIST}`;
  const rows = await reader.all<{ ref: string }>(query, [JSON.stringify(refs)]);
  return new Set(rows.map(({ ref }) => ref));
}

export function listBatches(reader: Reader): Promise<ListedBlob[]> {
  return reader.all("SELECT ref, size FROM cloud_blobs WHERE type = 'batch'");
}

export async function findPhotoBlob(
  reader: Reader,
  photoId: string,
): Promise<ListedBlob | undefined> {
  const [blob] = await reader.all<ListedBlob>(
    "SELECT ref, size FROM cloud_blobs WHERE type = 'photo' AND id = ?",
    [photoId],
  );
  return blob;
}

export async function listMarkerRefs(reader: Reader): Promise<string[]> {
  const markers = await reader.all<{ ref: string }>(
    "SELECT ref FROM cloud_blobs WHERE type = 'marker'",
  );
  return markers.map(({ ref }) => ref);
}
