import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import AppProvider from '@/components/ui/app-provider';
import type { WidgetName } from '@/domain/widgets/feed';
import type { Handover } from '@/hooks/use-services';

import ConfigurationScreen from './configuration-screen';
import { handleWidgetTask } from './task-handler';

export function registerAndroidWidgets(dependencies: Handover): void {
  registerWidgetTaskHandler((task) => handleWidgetTask(dependencies.services, task));
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <AppProvider dependencies={dependencies}>
      <ConfigurationScreen
        name={widgetInfo.widgetName as WidgetName}
        widgetId={widgetInfo.widgetId}
        onFinish={setResult}
      />
    </AppProvider>
  ));
}
