import { isJsonObject } from '@/domain/json';
import { RECORD_VERSION } from '@/domain/records/upgrade';

/** A batch in the cloud. */
export interface Batch {
  readonly ref: string;
  readonly size: number;
  /** Not yet validated. */
  readonly changes: readonly unknown[];
}

/** Splits `values` in order. Each group but the last is the shortest that reaches `targetBytes`. */
export function groupBySize<Value extends { readonly size: number }>(
  values: readonly Value[],
  targetBytes: number,
): Value[][] {
  const groups: Value[][] = [];
  let groupBytes = Infinity;
  for (const value of values) {
    if (groupBytes >= targetBytes) {
      groups.push([]);
      groupBytes = 0;
    }
    groups.at(-1)?.push(value);
    groupBytes += value.size;
  }
  return groups;
}

function encodeBatch(serializedChanges: readonly string[]): Uint8Array {
  return new TextEncoder().encode(
    `{"format":${RECORD_VERSION},"changes":[${serializedChanges.join()}]}`,
  );
}

/** Splits `changes` in order into batches of just over `targetBytes`. Returns at least one. */
export function encodeBatches(changes: readonly unknown[], targetBytes: number) {
  const encoder = new TextEncoder();
  const serializedChanges = changes.map((change) => {
    const json = JSON.stringify(change);
    return { change, json, size: encoder.encode(json).length };
  });
  const groups = changes.length > 0 ? groupBySize(serializedChanges, targetBytes) : [[]];
  return groups.map((group) => ({
    changes: group.map(({ change }) => change),
    bytes: encodeBatch(group.map(({ json }) => json)),
  }));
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
