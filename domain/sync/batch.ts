const BATCH_FORMAT = 1;

/** Leaves space for the envelope within the limit of 700 KB per batch. */
const MAX_PAYLOAD_BYTES = 690_000;

function encodeBatch(serializedChanges: readonly string[]): Uint8Array {
  return new TextEncoder().encode(
    `{"format":${BATCH_FORMAT},"changes":[${serializedChanges.join()}]}`,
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

/** Returns unvalidated changes, or null when the batch is corrupt or has a newer format. */
export function decodeBatch(bytes: Uint8Array): unknown[] | null {
  try {
    const { format, changes } = JSON.parse(new TextDecoder().decode(bytes));
    return format === BATCH_FORMAT && Array.isArray(changes) ? changes : null;
  } catch {
    return null;
  }
}
