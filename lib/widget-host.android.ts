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

/** `drawError` is added by config/plugins/with-android-widget-patches.js. */
type PatchedWidgetInfo = WidgetInfo & { readonly drawError?: string | null };

/** Native calls run in order, so the result covers every drawing that was requested before. */
async function assertDrawn(name: WidgetName): Promise<void> {
  const instances: PatchedWidgetInfo[] = await getWidgetInfo(name);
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
          renderWidget: (size) => renderAndroidWidget(content, size, selectedId),
        });
      }
      await assertDrawn(name);
      widgetAlarm.scheduleUpdate(name, fallback.startsAt);
    },
  };
}
