import { isJsonObject } from '@/domain/json';
import { RECORD_VERSION } from '@/domain/records/upgrade';

/** Leaves space for the envelope within the limit of 700 KB per batch. */
const MAX_PAYLOAD_BYTES = 690_000;

function encodeBatch(serializedChanges: readonly string[]): Uint8Array {
  return new TextEncoder().encode(
    `{"format":${RECORD_VERSION},"changes":[${serializedChanges.join()}]}`,
  );
}

/** Splits `changes` into as few batches as the size limit allows, preserving their order. */
export function encodeBatches(changes: readonly unknown[]): Uint8Array[] {
  const encoder = new TextEncoder();
  const batches: string[][] = [];
  let payloadBytes = 0;
  for (const change of changes) {
    const json = JSON.stringify(change);
    const changeBytes = encoder.encode(json).length + 1;
    if (batches.length === 0 || payloadBytes + changeBytes > MAX_PAYLOAD_BYTES) {
      batches.push([]);
      payloadBytes = 0;
    }
    batches.at(-1)?.push(json);
    payloadBytes += changeBytes;
  }
  return batches.map(encodeBatch);
}

/**
 * Returns unvalidated changes, or null when the batch is corrupt. Each carries the `format` in
 * which it was first written, so compaction can move it to another batch unchanged.
 */
export function decodeBatch(bytes: Uint8Array): unknown[] | null {
  try {
    const { format, changes } = JSON.parse(new TextDecoder().decode(bytes));
    if (!Number.isInteger(format) || !Array.isArray(changes)) return null;
    return changes.map((change) => (isJsonObject(change) ? { format, ...change } : change));
  } catch {
    return null;
  }
}
