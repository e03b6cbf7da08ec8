import type { WriteStep } from '@/services/library';
import type { Transaction } from '@/services/library/transaction';
import type { Task } from '@/services/task';

/** One short transaction of an import, or of its removal. */
export type Step = (tx: Transaction) => Promise<void>;

export async function runSteps(
  steps: readonly Step[],
  writeStep: WriteStep,
  task: Task,
): Promise<void> {
  for (const [index, step] of steps.entries()) {
    await writeStep(step);
    await task.reportProgress((index + 1) / steps.length);
  }
}
