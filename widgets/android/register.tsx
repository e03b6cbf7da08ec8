import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import type { WidgetName } from '@/domain/widgets/feed';
import { HandoverContext, type Handover } from '@/hooks/use-services';

import ConfigurationScreen from './configuration-screen';
import { handleWidgetTask } from './task-handler';

export function registerAndroidWidgets(dependencies: Handover): void {
  registerWidgetTaskHandler((task) => handleWidgetTask(dependencies.services, task));
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <HandoverContext value={dependencies}>
      <ConfigurationScreen
        name={widgetInfo.widgetName as WidgetName}
        widgetId={widgetInfo.widgetId}
        onFinish={setResult}
      />
    </HandoverContext>
  ));
}
