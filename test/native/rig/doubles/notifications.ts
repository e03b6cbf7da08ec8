import { SECOND_MS } from '@/constants/time';

import { createCodedError } from '../runtime/native-module';

const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const IOS_PENDING_LIMIT = 64;

/** expo-notifications, and the system's notification centre behind it. */
export function createNotificationsDouble(device) {
  const { platform, loop } = device;
  const pending = new Map();
  const presented = new Map();
  const awaitingHandler = new Map();
  let lastResponse = null;

  /** Android returns `data` as a JSON string, and iOS a date trigger as an interval. */
  function serializeRequest({ identifier, content, fireAt, channelId }) {
    if (platform === 'ios') {
      const seconds = (fireAt - loop.now()) / SECOND_MS;
      return { identifier, content, trigger: { type: 'timeInterval', seconds, repeats: false } };
    }
    const { data, ...fields } = content;
    return {
      identifier,
      content: { ...fields, dataString: JSON.stringify(data) },
      trigger: { type: 'date', value: fireAt, repeats: false, channelId },
    };
  }

  const serializeNotification = (request) => ({
    request: serializeRequest(request),
    date: request.fireAt,
  });

  const describeRequest = ({ identifier, content, fireAt, channelId, isExact }) => ({
    ...content,
    identifier,
    channelId,
    isExact,
    at: new Date(fireAt).toISOString(),
  });

  function present(request, playsSound = true) {
    presented.set(request.identifier, request);
    notifications.delivered.push({ ...describeRequest(request), playsSound });
  }

  function deliver(request) {
    pending.delete(request.identifier);
    if (notifications.permission !== 'granted') return;
    if (!device.runtime || device.lifecycle.getState() === 'background') return present(request);
    // In the foreground, a notification appears only if the app's handler asks for it.
    const notification = serializeNotification(request);
    const { emitModuleEvent } = device.runtime;
    awaitingHandler.set(request.identifier, request);
    emitModuleEvent('ExpoNotificationsEmitter', 'onDidReceiveNotification', notification);
    emitModuleEvent('ExpoNotificationsHandlerModule', 'onHandleNotification', {
      id: request.identifier,
      notification,
    });
  }

  function cancel(identifier) {
    pending.get(identifier)?.cancelAlarm();
    pending.delete(identifier);
  }

  function schedule(identifier, content, { timestamp, channelId }) {
    const fireAt = platform === 'ios' ? timestamp - (timestamp % SECOND_MS) : timestamp;
    cancel(identifier);
    if (platform === 'ios' && (fireAt <= loop.now() || pending.size >= IOS_PENDING_LIMIT)) {
      throw createCodedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    }
    if (fireAt < loop.now()) return identifier;
    // `ExpoSchedulingDelegate.kt` chooses the kind of alarm when it sets it.
    const isExact = notifications.allowsExactAlarms;
    const request = { identifier, content, fireAt, channelId, isExact };
    const cancelAlarm = loop.schedule(() => deliver(request), fireAt - loop.now());
    pending.set(identifier, { ...request, cancelAlarm });
    return identifier;
  }

  function getPermissions() {
    const { permission, isSwitchedOff } = notifications;
    const granted = permission === 'granted';
    // `NotificationPermissionsModule.kt` also reports a permission that was never requested as denied.
    const status = platform === 'android' && (!granted || isSwitchedOff) ? 'denied' : permission;
    return { status, granted, canAskAgain: permission !== 'denied', expires: 'never' };
  }

  function requestPermissions() {
    if (notifications.promptAnswer === 'error') throw createCodedError('ERR_UNEXPECTED');
    if (notifications.permission === 'undetermined') {
      notifications.permission = notifications.promptAnswer;
    }
    return getPermissions();
  }

  /** Android keeps every setting of an existing channel except its name. */
  function setChannel(id, channel) {
    const { channels } = notifications;
    channels.set(id, { ...(channels.get(id) ?? channel), name: channel.name });
  }

  const MODULES = {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: getPermissions,
      requestPermissionsAsync: requestPermissions,
    },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: schedule,
      cancelScheduledNotificationAsync: cancel,
      cancelAllScheduledNotificationsAsync: () => [...pending.keys()].forEach(cancel),
      getAllScheduledNotificationsAsync: () => [...pending.values()].map(serializeRequest),
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: () => [...presented.values()].map(serializeNotification),
      dismissNotificationAsync: (identifier) => void presented.delete(identifier),
    },
    ExpoNotificationsHandlerModule: {
      handleNotificationAsync(identifier, { shouldShowBanner, shouldShowList, shouldPlaySound }) {
        if (shouldShowBanner || shouldShowList)
          present(awaitingHandler.get(identifier), shouldPlaySound);
      },
    },
    ExpoNotificationCategoriesModule: {
      setNotificationCategoryAsync: (id, actions) => void notifications.categories.set(id, actions),
    },
    ExpoNotificationChannelManager: { setNotificationChannelAsync: setChannel },
    ExpoPushTokenManager: {},
  };

  const notifications = {
    /** `undetermined`, `granted` or `denied`. */
    permission: 'granted',
    /** Android: the app's notifications are off in system Settings, whatever the permission. */
    isSwitchedOff: false,
    /** Android: "Alarms & reminders" in system Settings. */
    allowsExactAlarms: true,
    /** What the user answers when the app requests the permission. `error` rejects the request. */
    promptAnswer: 'granted',
    channels: new Map(),
    categories: new Map(),
    /** Every notification that has appeared, in order. */
    delivered: [],
    listPresented: () => [...presented.values()].map(describeRequest),
    listPending: () =>
      [...pending.values()].sort((a, b) => a.fireAt - b.fireAt).map(describeRequest),

    /** Android adds a summary, without the app's data, when it groups notifications. */
    presentGroupSummary: () => present({ identifier: 'summary', content: {}, fireAt: loop.now() }),

    /** Records a tap on the presented notification with `title`, or on one of its actions. */
    respond(title, actionIdentifier = DEFAULT_ACTION) {
      const request = [...presented.values()].find(({ content }) => content.title === title);
      if (!request) throw new Error(`No presented notification has the title "${title}".`);
      presented.delete(request.identifier);
      lastResponse = { actionIdentifier, notification: serializeNotification(request) };
      notifications.emitResponse(lastResponse);
      return lastResponse;
    },

    /** The response that launched the app can also arrive as an event. */
    emitResponse(response) {
      const eventName = 'onDidReceiveNotificationResponse';
      device.runtime?.emitModuleEvent('ExpoNotificationsEmitter', eventName, response);
    },

    install(runtime) {
      runtime.onExit(() => (lastResponse = null));
      for (const [name, asyncFunctions] of Object.entries(MODULES)) {
        runtime.defineExpoModule(name, { asyncFunctions });
      }
      runtime.defineExpoModule('ExactAlarm', {
        platform: 'android',
        functions: { isPermitted: () => notifications.allowsExactAlarms },
      });
      runtime.defineExpoModule('ExpoNotificationsEmitter', {
        functions: {
          getLastNotificationResponse: () => lastResponse,
          clearLastNotificationResponse: () => void (lastResponse = null),
        },
      });
    },
  };
  return notifications;
}
