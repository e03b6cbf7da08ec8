import { SORT_GAP, type Sortable } from './ordering';

/**
 * The sort indexes to write so that the record at `fromIndex` of `sorted` moves to `toIndex`.
 * Only that record changes, unless no integer lies between its new neighbours.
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
  if (previous && next.sortIndex - previous.sortIndex > 1) {
    return [{ id: moved.id, sortIndex: Math.floor((previous.sortIndex + next.sortIndex) / 2) }];
  }
  const leading = [...others.slice(0, toIndex), moved];
  return leading.map(({ id }, index) => ({
    id,
    sortIndex: next.sortIndex - (leading.length - index) * SORT_GAP,
  }));
}
