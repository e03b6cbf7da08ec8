import type { Library } from '@/services/library';
import type { Transaction } from '@/services/library/transaction';

/** Runs `step` in one transaction after another, until it returns false. */
export function repeatStep(
  library: Library,
  step: (tx: Transaction) => Promise<boolean>,
): Promise<void> {
  return library.writeInSteps(async (writeStep) => {
    let hasMore = true;
    while (hasMore) hasMore = await writeStep(step);
  }, 'sync');
}

/** A Goal can have thousands of check-ins, so a step takes at most one. */
export function takeThroughFirstGoal<Row extends { readonly kind: string | null }>(
  rows: readonly Row[],
): readonly Row[] {
  const goalIndex = rows.findIndex(({ kind }) => kind === 'goal');
  return goalIndex === -1 ? rows : rows.slice(0, goalIndex + 1);
}
