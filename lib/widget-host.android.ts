import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';

import { MINUTE_MS } from '@/constants/time';
import { getSelectionKey, type WidgetName } from '@/domain/widgets/feed';
import { widgetAlarm } from '@/modules/widget-alarm';
import type { KeyValue } from '@/services/ports/key-value';
import type { WidgetHost } from '@/services/ports/widget-host';
import { renderAndroidWidget } from '@/widgets/android/layout';

const RETRY_DELAY_MS = 30 * MINUTE_MS;

/** config/plugins/with-android-widget-patches.js adds these fields. */
type PatchedWidgetInfo = WidgetInfo & {
  readonly landscapeWidth: number;
  readonly landscapeHeight: number;
  readonly drawError: string | null;
};

function getSizes({ width, height, landscapeWidth, landscapeHeight }: PatchedWidgetInfo) {
  return {
    portrait: { width, height },
    landscape: { width: landscapeWidth, height: landscapeHeight },
  };
}

/** Native calls run in order, so the result covers every drawing that was requested before. */
async function assertDrawn(name: WidgetName): Promise<void> {
  const instances = (await getWidgetInfo(name)) as PatchedWidgetInfo[];
  const failed = instances.find(({ drawError }) => drawError);
  if (failed) throw new Error(`Drawing ${name} ${failed.widgetId} failed: ${failed.drawError}`);
}

export function createWidgetHost(keyValue: KeyValue): WidgetHost {
  async function listInstances(name: WidgetName) {
    return Promise.all(
      (await getWidgetInfo(name)).map(async ({ widgetId }) => ({
        widgetId,
        selectedId: await keyValue.get(getSelectionKey(widgetId)),
      })),
    );
  }

  return {
    async getFeedRequest(name) {
      const instances = await listInstances(name);
      if (instances.length === 0) return null;
      return {
        lookahead: 0,
        rowLimit: 12,
        goalLimit: 50,
        selectedIds: instances.flatMap(({ selectedId }) => selectedId ?? []),
        needsChoices: false,
      };
    },
    async publishTimeline(name, { entries: [{ content, startsAt }], fallback }) {
      // This retry stays scheduled unless every drawing succeeds.
      widgetAlarm.scheduleUpdate(name, Math.min(startsAt + RETRY_DELAY_MS, fallback.startsAt));
      // requestWidgetUpdate does not await its drawing, so it would hide a failure.
      for (const { widgetId, selectedId } of await listInstances(name)) {
        await requestWidgetUpdateById({
          widgetName: name,
          widgetId,
          renderWidget: (info) =>
            renderAndroidWidget(content, getSizes(info as PatchedWidgetInfo), selectedId),
        });
      }
      await assertDrawn(name);
      widgetAlarm.scheduleUpdate(name, fallback.startsAt);
    },
  };
}
