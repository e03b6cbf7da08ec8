import { findActivityMoment, type MomentActivity } from '@/domain/widgets/live-activity';
import type { Core } from '@/services/core';
import { readMomentSummaries } from '@/services/moments/list';

import { buildPalette, getUrlPrefix } from './resources';

async function buildActivity(core: Core): Promise<MomentActivity | null> {
  const now = core.time.now();
  const moment = findActivityMoment(await readMomentSummaries(core.library), now);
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

export async function updateLiveActivity(core: Core): Promise<void> {
  const { widgetHost, lifecycle } = core.ports;
  if (!widgetHost.setLiveActivity) return;
  await core.open();
  const activity = await buildActivity(core);
  await widgetHost.setLiveActivity(activity, { canStart: lifecycle.presence() !== 'background' });
}
