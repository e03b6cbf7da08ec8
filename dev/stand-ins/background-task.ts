import type { BackgroundTask } from '@/services/ports/background-task';

/** A closed browser tab runs nothing, so there is nothing to register. */
export function createDevBackgroundTask(): BackgroundTask {
  return { register: async () => undefined };
}
