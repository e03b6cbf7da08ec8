import { chunks } from '@/domain/chunks';
import type { WriteStep } from '@/services/library';
import type { Transaction } from '@/services/library/transaction';
import type { Task } from '@/services/task';

export const RECORDS_PER_STEP = 100;

/** One short transaction of an import, or of its removal. */
export type Step = (tx: Transaction) => Promise<void>;

export function splitIntoSteps<Value>(
  values: readonly Value[],
  writeBatch: (tx: Transaction, batch: Value[]) => Promise<void>,
  batchSize = RECORDS_PER_STEP,
): Step[] {
  return chunks(values, batchSize).map((batch) => (tx) => writeBatch(tx, batch));
}

/** Unlike `processInBatches`, it also honours a cancellation during the last step. */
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
