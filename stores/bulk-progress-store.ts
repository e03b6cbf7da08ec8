import type { TaskProgress } from '@/services/task';

import { defineStore } from './define-store';

/** The progress of the bulk action that has run long enough to show it. */
export const bulkProgressStore = defineStore<{ readonly progress: TaskProgress | null }>(() => ({
  progress: null,
}));
