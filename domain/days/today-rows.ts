interface SizedRow {
  readonly height: number;
  /** Rows of one part share this value. */
  readonly part: string;
}

/**
 * The rows that fit in `maxHeight`, in their given order. If some do not fit, `overflowHeight` is
 * kept free, and the first row of each part has priority over any second row.
 */
export function selectFittingRows<Row extends SizedRow>(
  rows: readonly Row[],
  maxHeight: number,
  overflowHeight: number,
): readonly Row[] {
  if (rows.reduce((sum, { height }) => sum + height, 0) <= maxHeight) return rows;
  const parts = new Set(rows.map(({ part }) => part));
  const firstRows = [...parts].map((part) => rows.find((row) => row.part === part)!);
  const selected = new Set<Row>();
  let freeHeight = maxHeight - overflowHeight;
  for (const row of new Set([...firstRows, ...rows])) {
    if (row.height > freeHeight) break;
    freeHeight -= row.height;
    selected.add(row);
  }
  return rows.filter((row) => selected.has(row));
}
