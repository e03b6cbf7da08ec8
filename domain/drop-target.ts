interface DropTarget {
  readonly index: number;
  /** The distance from the dragged row's original position to its position at `index`. */
  readonly offset: number;
}

interface Rows {
  readonly count: number;
  getHeight(index: number): number;
}

/** Where the row at `fromIndex` lands after `dragOffset`. It passes a row at half of its height. */
export function findDropTarget(rows: Rows, fromIndex: number, dragOffset: number): DropTarget {
  const step = dragOffset < 0 ? -1 : 1;
  let target = { index: fromIndex, offset: 0 };
  for (let index = fromIndex + step; index >= 0 && index < rows.count; index += step) {
    const height = rows.getHeight(index);
    if (Math.abs(dragOffset) <= Math.abs(target.offset) + height / 2) break;
    target = { index, offset: target.offset + step * height };
  }
  return target;
}
