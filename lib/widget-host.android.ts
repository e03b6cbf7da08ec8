import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import { getSelectionKey, type WidgetName } from '@/domain/widgets/feed';
import { widgetAlarm } from '@/modules/widget-alarm';
import type { KeyValue } from '@/services/ports/key-value';
import type { WidgetHost } from '@/services/ports/widget-host';
import { renderAndroidWidget } from '@/widgets/android/layout';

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
      return { lookahead: 0, selectedIds: instances.flatMap(({ selectedId }) => selectedId ?? []) };
    },
    async publishTimeline(name, { entries: [{ content }], fallback }) {
      // requestWidgetUpdate does not await its drawing, so it would hide a failure.
      for (const { widgetId, selectedId } of await listInstances(name)) {
        await requestWidgetUpdateById({
          widgetName: name,
          widgetId,
          renderWidget: (size) => renderAndroidWidget(content, size, selectedId),
        });
      }
      widgetAlarm.scheduleUpdate(name, fallback.startsAt);
    },
  };
}
