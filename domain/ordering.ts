/** Room between neighbours, so that a drag rewrites only the record that moved. */
export const SORT_GAP = 2 ** 24;

export interface Sortable {
  readonly id: string;
  readonly sortIndex: number;
}

/** The id breaks ties, so that every device shows the same order. */
export function bySortIndex(one: Sortable, other: Sortable): number {
  return one.sortIndex - other.sortIndex || (one.id < other.id ? -1 : 1);
}
