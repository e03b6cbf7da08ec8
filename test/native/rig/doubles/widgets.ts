import { SECOND_MS } from '@/constants/time';

import { createCodedError, ignoreCalls } from '../runtime/native-module';

const HEADLESS_TASK_KEY = 'RNWidgetBackgroundTask';
const HEADLESS_TASK_TIMEOUT_MS = 30 * SECOND_MS;

/** expo-widgets on iOS; react-native-android-widget and our alarm module on Android. */
export function createWidgetsDouble(device) {
  const instances = new Map();
  let lastTaskId = 0;

  /** `RNWidgetBackgroundTaskWorker`, which starts the process when it is not running. */
  function runHeadlessTask(widgetId, fields) {
    const { backgroundTasks } = device.lifecycle;
    const taskId = ++lastTaskId;
    if (!device.runtime) device.startProcess();
    backgroundTasks.add(taskId);
    device.runtime.postNative(() => {
      if (!backgroundTasks.delete(taskId)) return;
      device.runtime.reportError(`A widget task exceeded ${HEADLESS_TASK_TIMEOUT_MS} ms.`);
    }, HEADLESS_TASK_TIMEOUT_MS);
    const data = { ...instances.get(widgetId), ...fields };
    const args = [taskId, HEADLESS_TASK_KEY, data];
    device.runtime.callJavaScriptModule('AppRegistry', 'startHeadlessTask', ...args);
  }

  /** `LiveActivity.swift`, and our patched `LiveActivityFactory.swift`, which lists ended ones. */
  function defineActivityFactory(runtime) {
    const asyncFunctions = {
      update(activity, props, staleDate) {
        if (!activity.isEnded) Object.assign(activity, { props, staleDate });
      },
      end: (activity) => void widgets.activities.delete(activity),
    };
    const wrapActivity = (activity) =>
      runtime.createSharedObject('LiveActivity', { asyncFunctions }, activity);
    return {
      construct: (name) => ({ name }),
      functions: {
        getInstances: () => [...widgets.activities].map(wrapActivity),
        start(_factory, props, url, staleDate) {
          if (!widgets.areActivitiesEnabled) {
            throw createCodedError(
              'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED',
              'Live Activities are not supported on this device',
            );
          }
          const activity = { props, url, staleDate, isEnded: false };
          widgets.activities.add(activity);
          return wrapActivity(activity);
        },
      },
    };
  }

  const widgets = {
    /** iOS: the stored timeline entries, by widget name. */
    timelines: new Map(),
    /** iOS: the Live Activities on screen. */
    activities: new Set<{ props: string; url: string; staleDate: number; isEnded: boolean }>(),
    areActivitiesEnabled: true,
    /** Android: the last drawn view tree, by widget id. */
    drawings: new Map(),
    /** Android: the time of the next update, by widget name. */
    alarms: new Map(),

    /** Places an Android widget on the home screen, and returns its id. */
    add(widgetName, { width = 320, height = 160 } = {}) {
      const widgetId = instances.size + 1;
      const screenInfo = { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 };
      const sizes = { width, height, landscapeWidth: width * 2, landscapeHeight: 117 };
      instances.set(widgetId, { widgetName, widgetId, ...sizes, screenInfo });
      runHeadlessTask(widgetId, { widgetAction: 'WIDGET_ADDED' });
      return widgetId;
    },
    click(widgetId, clickAction, data) {
      const clickActionData = JSON.stringify(data);
      runHeadlessTask(widgetId, { widgetAction: 'WIDGET_CLICK', clickAction, clickActionData });
    },

    install(runtime) {
      runtime.defineExpoModule('ExpoWidgets', {
        platform: 'ios',
        constants: { widgetsDirectory: 'file:///var/mobile/Containers/Shared/AppGroup/Widgets/' },
        classes: {
          LiveActivityFactory: defineActivityFactory(runtime),
          Widget: {
            construct: (name) => ({ name }),
            functions: {
              ...ignoreCalls('reload'),
              getTimeline: ({ name }) => widgets.timelines.get(name) ?? [],
              updateTimeline: ({ name }, entries) => void widgets.timelines.set(name, entries),
            },
          },
        },
      });
      runtime.defineTurboModule('AndroidWidget', {
        platform: 'android',
        functions: { drawWidgetById: (tree, _name, id) => void widgets.drawings.set(id, tree) },
        asyncFunctions: {
          getWidgetInfo: (name) =>
            [...instances.values()].filter(({ widgetName }) => widgetName === name),
        },
      });
      runtime.defineExpoModule('WidgetAlarm', {
        platform: 'android',
        functions: { scheduleUpdate: (name, instant) => void widgets.alarms.set(name, instant) },
      });
    },
  };
  return widgets;
}
