interface SizedRow {
  readonly height: number;
  /** Rows with a lower rank are selected first. */
  readonly rank: number;
}

/** The rows that fit in `maxHeight`, in order. If some do not, `overflowHeight` is kept free. */
export function selectFittingRows<Row extends SizedRow>(
  rows: readonly Row[],
  maxHeight: number,
  overflowHeight: number,
): readonly Row[] {
  if (rows.reduce((sum, { height }) => sum + height, 0) <= maxHeight) return rows;
  const selected = new Set<Row>();
  let freeHeight = maxHeight - overflowHeight;
  for (const row of [...rows].sort((first, second) => first.rank - second.rank)) {
    if (row.height > freeHeight) continue;
    freeHeight -= row.height;
    selected.add(row);
  }
  return rows.filter((row) => selected.has(row));
}
