/**
 * What made an edit, from the lowest priority to the highest. Of two concurrent edits, the one with
 * the higher priority wins whatever their times.
 * - `automatic`: the app itself, as when it purges the Trash.
 * - `import`: an import from another app, or its Undo.
 * - `version1`: app version 1, whose stamps do not say which field of several was changed.
 */
export const EDIT_SOURCES = ['automatic', 'import', 'version1', 'owner'] as const;
export type EditSource = (typeof EDIT_SOURCES)[number];

/** Identifies one edit to a record. */
export interface Stamp {
  /** The key of the edit in a version vector. For an edit made on one device, that device's id. */
  readonly writer: string;
  /** Rises with each edit by `writer` to this record, even when its clock goes back. */
  readonly sequence: number;
  /** The writer's clock. It only orders concurrent edits. */
  readonly at: string;
  readonly source: EditSource;
}

/** The highest `sequence` that a version includes from each writer. */
export type VersionVector = Readonly<Record<string, number>>;

export interface History {
  readonly seen: VersionVector;
  /** The stamp of every field group that `stamps` lacks. */
  readonly base: Stamp;
  /** The last edit to each field group. */
  readonly stamps: Readonly<Record<string, Stamp>>;
}

/** A record or a tombstone. */
export interface Stamped {
  readonly updatedAt: string;
  readonly updatedBy: string;
  /** Null when `updatedAt` and `updatedBy` describe the only edit, as they do for most records. */
  readonly history: History | null;
}

export function createHistory(base: Stamp, seen: VersionVector = {}): History {
  return { seen: { ...seen, [base.writer]: base.sequence }, base, stamps: {} };
}

export function getHistory({ history, updatedAt, updatedBy }: Stamped): History {
  if (history) return history;
  const sequence = Date.parse(updatedAt);
  return createHistory({ writer: updatedBy, sequence, at: updatedAt, source: 'owner' });
}

export function getStamp(version: Stamped, group: string): Stamp {
  const { base, stamps } = getHistory(version);
  return Object.hasOwn(stamps, group) ? stamps[group]! : base;
}

export function isSameStamp(a: Stamp, b: Stamp): boolean {
  return a.writer === b.writer && a.sequence === b.sequence && a.source === b.source;
}

export function hasSeenEdit(version: Stamped, { writer, sequence }: Stamp): boolean {
  return (getHistory(version).seen[writer] ?? -Infinity) >= sequence;
}

/** Whether `version` includes every edit that `other` does. */
export function hasSeenVersion(version: Stamped, other: Stamped): boolean {
  const { seen } = getHistory(version);
  return Object.entries(getHistory(other).seen).every(
    ([writer, sequence]) => (seen[writer] ?? -Infinity) >= sequence,
  );
}

export function joinVectors(vectors: readonly VersionVector[]): VersionVector {
  const entries = vectors.flatMap((vector) => Object.entries(vector));
  // Sorted ascending, so the highest sequence of each writer overwrites its lower ones.
  return Object.fromEntries(entries.sort(([, a], [, b]) => a - b));
}

/** Whether the owner, on any device, made the last edit to a field group of `version`. */
export function hasManualEdit(version: Stamped): boolean {
  const { base, stamps } = getHistory(version);
  return [base, ...Object.values(stamps)].some(
    ({ source }) => source === 'owner' || source === 'version1',
  );
}

/**
 * For each writer, the sum of its sequences over a set of records and tombstones. Every edit to the
 * set raises it, even when the writer's clock goes back.
 */
export type SequenceSums = Readonly<Record<string, number>>;

export function sumSequences(versions: readonly Stamped[]): SequenceSums {
  // A sum can exceed 2^53, where adding numbers would depend on the order of `versions`.
  const sums = new Map<string, bigint>();
  for (const version of versions) {
    for (const [writer, sequence] of Object.entries(getHistory(version).seen)) {
      sums.set(writer, (sums.get(writer) ?? 0n) + BigInt(sequence));
    }
  }
  return Object.fromEntries([...sums].map(([writer, sum]) => [writer, Number(sum)]));
}
