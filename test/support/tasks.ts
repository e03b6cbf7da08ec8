import { createTask } from '@/services/task';

export function createTaskCancelledAt(cancelPercent) {
  const controller = new AbortController();
  const onProgress = (percent) => percent >= cancelPercent && controller.abort();
  return createTask({ signal: controller.signal, onProgress });
}
