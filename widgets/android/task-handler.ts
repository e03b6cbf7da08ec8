import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import type { CheckInRequest, WidgetName } from '@/domain/widgets/feed';
import type { Services } from '@/services';
import { applyWidgetCheckIn, CHECK_IN_ACTION } from '@/services/widgets/check-in';
import { saveSelection } from '@/services/widgets/selection';

/** Runs as a headless task, with or without the app's screens. */
export async function handleWidgetTask(
  services: Services,
  { widgetInfo, widgetAction, clickAction, clickActionData }: WidgetTaskHandlerProps,
): Promise<void> {
  services.refreshLanguage();
  if (widgetAction === 'WIDGET_DELETED') {
    await saveSelection(services, widgetInfo.widgetId, null);
  } else if (clickAction === CHECK_IN_ACTION) {
    await applyWidgetCheckIn(services, clickActionData as CheckInRequest);
  } else {
    await services.widgets.refresh(widgetInfo.widgetName as WidgetName);
  }
}
