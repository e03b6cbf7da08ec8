import type { Cue } from '@/constants/sounds';
import { SECOND_MS } from '@/constants/time';
import type { Services } from '@/services';
import { stopAll } from '@/services/events';
import { playCue } from '@/services/feedback';
import type { Stop } from '@/services/ports/clock';
import { CancellationError, createTask, type Task, type TaskProgress } from '@/services/task';
import { bulkProgressStore } from '@/stores/bulk-progress-store';

import { useAction } from './use-action';
import { useAppStore } from './use-services';

/** Work that ends sooner shows no dialog. */
const PROGRESS_THRESHOLD_MS = SECOND_MS;

type BulkAction = (services: Services, task: Task) => Promise<unknown>;

interface BulkActionOptions {
  /** Of the progress dialog. */
  readonly title: string;
  readonly cue?: Cue;
  readonly isCancellable?: boolean;
}

async function runWithProgress(
  services: Services,
  action: BulkAction,
  { title, cue, isCancellable = true }: BulkActionOptions,
): Promise<void> {
  const { clock, lifecycle } = services.ports;
  const store = bulkProgressStore(services);
  const controller = new AbortController();
  const onCancel = isCancellable ? cancelTask : undefined;
  let progress: TaskProgress = { title, percent: 0, isCancelling: false, onCancel };
  let isLongRunning = false;
  let cancelTimers: Stop | undefined;

  function updateProgress(changes?: Partial<TaskProgress>) {
    const shownProgress = store.getState().progress;
    // Another action keeps the dialog, and with it its Cancel button, until it ends.
    const isDialogAvailable = shownProgress === null || shownProgress === progress;
    progress = { ...progress, ...changes };
    if (isLongRunning && isDialogAvailable) store.setState({ progress });
  }

  function showProgress() {
    isLongRunning = true;
    updateProgress();
  }

  function cancelTask() {
    controller.abort();
    updateProgress({ isCancelling: true });
  }

  function handleProgress(percent: number) {
    updateProgress({ percent });
    // The timers start with the first progress, so the time in an Archive Lock prompt is left out.
    cancelTimers ??= stopAll(
      // Work that is less than half done at half the threshold is going to exceed it.
      clock.after(PROGRESS_THRESHOLD_MS / 2, () => progress.percent < 50 && showProgress()),
      clock.after(PROGRESS_THRESHOLD_MS, showProgress),
    );
  }

  const task = createTask({ signal: controller.signal, onProgress: handleProgress });
  try {
    await lifecycle.runWithBackgroundTime(() =>
      lifecycle.runWithScreenOn(() => action(services, task)),
    );
    if (cue) playCue(services, cue);
  } catch (error) {
    if (!(error instanceof CancellationError)) throw error;
  } finally {
    cancelTimers?.();
    if (store.getState().progress === progress) store.setState({ progress: null });
  }
}

/**
 * `useAction` for work whose length depends on the data. It outlives the calling screen, and shows
 * a progress dialog only if it lasts.
 */
export function useBulkAction() {
  const runAction = useAction();
  return (action: BulkAction, options: BulkActionOptions) =>
    runAction((services) => runWithProgress(services, action, options));
}

/** The dialog that started a bulk action hides while this is true. */
export function useIsBulkProgressShown(): boolean {
  return useAppStore(bulkProgressStore, ({ progress }) => progress !== null);
}
