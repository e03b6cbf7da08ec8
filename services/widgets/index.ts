import { WIDGET_NAMES, type WidgetName } from '@/domain/widgets/feed';
import type { Core } from '@/services/core';
import { createDuty, type Duty } from '@/services/duty';
import { stopAll } from '@/services/events';
import type { Stop } from '@/services/ports/clock';
import { createQueue } from '@/services/queue';

import { readActiveCoverIds, removeUnusedCovers } from './covers';
import { buildTimeline } from './feed';
import { createLiveActivityTask } from './live-activity';
import { SOURCE_KINDS } from './records';
import { applyPendingTaps } from './taps';

// Longer than the screen transition that follows a save.
const REFRESH_DELAY_MS = 800;

export interface Widgets {
  /** Keeps the WidgetHost in sync with the records, settings and clock until stopped. */
  start(): Stop;
  /** Republishes `name` immediately, also without `start`. A failure is emitted as a `problem`. */
  refresh(name: WidgetName): Promise<void>;
  /** Like `refresh`, for the Live Activity. */
  refreshLiveActivity(): Promise<void>;
}

export function createWidgets(core: Core): Widgets {
  const { widgetHost } = core.ports;
  // Concurrent builds would run their batches within the same frame.
  const enqueue = createQueue();
  let coverIds: readonly string[] = [];

  async function updateWidget(name: WidgetName) {
    if (name === 'DaysWidget') await removeUnusedCovers(core);
    const request = await widgetHost.getFeedRequest(name);
    if (!request) return;
    await core.open();
    if (SOURCE_KINDS[name].includes('day')) coverIds = await readActiveCoverIds(core);
    await widgetHost.publishTimeline(name, await buildTimeline(core, name, request));
  }

  function createRefreshTask(name: WidgetName): Duty {
    return createDuty(core, {
      async work() {
        // Not queued behind the builds: a Goal that still looked open would be tapped again.
        if (name === 'GoalsWidget') await applyPendingTaps(core);
        await enqueue(() => updateWidget(name));
      },
      kinds: SOURCE_KINDS[name],
      settings: ['accent'],
      delayMs: REFRESH_DELAY_MS,
      failure: 'widgets.updateFailed',
    });
  }

  const refreshTasks = Object.fromEntries(
    WIDGET_NAMES.map((name) => [name, createRefreshTask(name)]),
  ) as Record<WidgetName, Duty>;

  // Not queued behind the builds, because it can start only while the app is in the foreground.
  const liveActivityTask = createLiveActivityTask(core, REFRESH_DELAY_MS);

  function handlePhotoArrival(photoId: string) {
    if (!coverIds.includes(photoId)) return;
    refreshTasks.DaysWidget.request();
    refreshTasks.OverviewWidget.request();
  }

  return {
    start: () =>
      stopAll(
        liveActivityTask.start(),
        ...WIDGET_NAMES.map((name) => refreshTasks[name].start()),
        core.events.on('photoArrived', handlePhotoArrival),
      ),
    refresh: (name) => refreshTasks[name].runNow(),
    refreshLiveActivity: liveActivityTask.runNow,
  };
}
