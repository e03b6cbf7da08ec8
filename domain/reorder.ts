import { SORT_GAP, type Sortable } from './ordering';

/**
 * The sort indexes to write so that the record at `fromIndex` of `sorted` moves to `toIndex`.
 * Only that record changes, unless no integer lies between its new neighbours: the fewest records
 * before it are then lowered too. The other records keep their order after every update.
 */
export function planReorder(
  sorted: readonly Sortable[],
  fromIndex: number,
  toIndex: number,
): Sortable[] {
  const moved = sorted[fromIndex];
  if (!moved || fromIndex === toIndex) return [];
  const others = sorted.filter((record) => record !== moved);
  const previous = others[toIndex - 1];
  const next = others[toIndex];

  if (!next) return [{ id: moved.id, sortIndex: (previous?.sortIndex ?? 0) + SORT_GAP }];

  /** The step that fits the moved record, and those from `start` on, below `upperBound`. */
  function getSpacing(start: number, upperBound: number): number {
    const lowerBound = others[start - 1]?.sortIndex;
    if (lowerBound === undefined) return SORT_GAP;
    return Math.floor((upperBound - lowerBound) / (toIndex - start + 2));
  }

  let start = toIndex;
  while (getSpacing(start, next.sortIndex) === 0) start--;
  const spacing = getSpacing(start, next.sortIndex);
  const renumbered = [...others.slice(start, toIndex), moved];
  return renumbered.map(({ id }, index) => ({
    id,
    sortIndex: next.sortIndex - (renumbered.length - index) * spacing,
  }));
}
