import { DAY_MS } from '@/constants/time';
import type { MomentSummary } from '@/domain/moments/list-order';
import {
  findActivityMoment,
  findNextActivityChange,
  type MomentActivity,
} from '@/domain/widgets/live-activity';
import type { Core } from '@/services/core';
import { createDuty, type Duty } from '@/services/duty';
import { stopAll } from '@/services/events';
import { readMomentSummaries } from '@/services/moments/list';
import type { Stop } from '@/services/ports/clock';

import { buildPalette, getUrlPrefix } from './resources';

function buildActivity(
  core: Core,
  moments: readonly MomentSummary[],
  now: number,
): MomentActivity | null {
  const moment = findActivityMoment(moments, now);
  if (!moment) return null;
  return {
    title: moment.title,
    url: getUrlPrefix('moment') + moment.id,
    updatedAt: now,
    targetAt: Date.parse(moment.targetAt),
    reachedText: core.language().t('count.reached'),
    // The Dynamic Island is black in both appearances.
    palette: buildPalette('dark', core.settings.current().accent),
  };
}

export function createLiveActivityTask(core: Core, delayMs: number): Duty {
  const { widgetHost, lifecycle, clock } = core.ports;
  let cancelTimer: Stop | undefined;

  async function updateActivity() {
    if (!widgetHost.setLiveActivity) return;
    await core.open();
    const moments = await readMomentSummaries(core.library);
    const now = core.time.now();
    const canStart = lifecycle.presence() !== 'background';
    const remainingMs = findNextActivityChange(moments, now) - now;
    cancelTimer?.();
    // The run at midnight schedules a later change.
    if (canStart && remainingMs < DAY_MS) cancelTimer = clock.after(remainingMs, requestIfActive);
    await widgetHost.setLiveActivity(buildActivity(core, moments, now), { canStart });
  }

  function requestIfActive() {
    if (lifecycle.presence() === 'active') task.request();
  }

  const task = createDuty(core, {
    work: updateActivity,
    kinds: ['moment'],
    settings: ['accent'],
    delayMs,
    failure: 'widgets.updateFailed',
  });
  return { ...task, start: () => stopAll(task.start(), () => cancelTimer?.()) };
}
