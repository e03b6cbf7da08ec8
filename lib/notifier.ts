import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  AndroidNotificationPriority,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  DEFAULT_ACTION_IDENTIFIER,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse as ExpoResponse,
  type NotificationPermissionsStatus,
  type NotificationRequest,
  type NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/constants/time';
import { loadExactAlarmModule } from '@/modules/exact-alarm';
import type {
  LocalNotification,
  NotificationOptions,
  NotificationPermission,
  Notifier,
} from '@/services/ports/notifier';

function buildRequest(notification: LocalNotification): NotificationRequestInput {
  const { id, fireAt, title, body, options } = notification;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: options.sound ? `${options.sound}.wav` : true,
      priority: AndroidNotificationPriority.HIGH,
      interruptionLevel: options.isTimeSensitive ? 'timeSensitive' : 'active',
      ...(options.action && { categoryIdentifier: options.action.id }),
      // iOS reports a date trigger as a relative interval and a sound as "custom", so the
      // original values are stored here.
      data: { notification: JSON.stringify(notification) },
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      // iOS truncates to whole seconds, which would deliver early.
      date: Math.ceil(fireAt / SECOND_MS) * SECOND_MS,
      channelId: options.channel?.id,
    },
  };
}

/** Skips requests without our data, such as the group summary that Android adds. */
function parseRequests(requests: readonly NotificationRequest[]): LocalNotification[] {
  return requests
    .map(({ content }) => content.data?.notification)
    .filter((json) => typeof json === 'string')
    .map((json) => JSON.parse(json) as LocalNotification);
}

function parsePermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  // Android 13 and later report a permission that was never requested as denied.
  if (!granted && canAskAgain) return 'undetermined';
  // On Android, `granted` ignores the app's notification switch in system Settings; `status` does not.
  return status;
}

async function getPermission(): Promise<NotificationPermission> {
  return parsePermission(await getPermissionsAsync());
}

export function createNotifier(): Notifier {
  const channelNames = new Map<string, string>();
  const actionLabels = new Map<string, string>();
  const handledResponseKeys = new Set<string>();

  async function registerChannel({ channel, sound }: NotificationOptions) {
    if (Platform.OS !== 'android' || !channel) return;
    if (channelNames.get(channel.id) === channel.name) return;
    await setNotificationChannelAsync(channel.id, {
      name: channel.name,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      ...(sound && { sound: `${sound}.wav` }),
    });
    channelNames.set(channel.id, channel.name);
  }

  async function registerAction({ action }: NotificationOptions) {
    if (!action || actionLabels.get(action.id) === action.label) return;
    // An action reaches a terminated app only if it opens the app.
    await setNotificationCategoryAsync(action.id, [
      { identifier: action.id, buttonTitle: action.label, options: { opensAppToForeground: true } },
    ]);
    actionLabels.set(action.id, action.label);
  }

  return {
    async schedule(id, fireAt, title, body, options = {}) {
      if ((await getPermission()) !== 'granted') return 'denied';
      await registerChannel(options);
      await registerAction(options);
      if (fireAt <= Date.now()) return 'expired';
      await scheduleNotificationAsync(buildRequest({ id, fireAt, title, body, options }));
      return 'scheduled';
    },
    cancel: (id) => cancelScheduledNotificationAsync(id),
    cancelAll: () => cancelAllScheduledNotificationsAsync(),
    pending: async () => parseRequests(await getAllScheduledNotificationsAsync()),
    async getPresented() {
      const presented = await getPresentedNotificationsAsync();
      return parseRequests(presented.map(({ request }) => request));
    },
    dismiss: (id) => dismissNotificationAsync(id),
    getPermission,
    canScheduleExactly: () => Platform.OS !== 'android' || loadExactAlarmModule().isPermitted(),
    async requestPermission() {
      return parsePermission(
        await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },

    onDelivery(listener) {
      setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      const subscription = addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },

    onResponse(listener) {
      function handleResponse({ actionIdentifier, notification: { request, date } }: ExpoResponse) {
        clearLastNotificationResponse();
        const [notification] = parseRequests([request]);
        // The launch response can arrive both as the last response and as an event.
        const responseKey = `${request.identifier} ${date} ${actionIdentifier}`;
        if (!notification || handledResponseKeys.has(responseKey)) return;
        handledResponseKeys.add(responseKey);
        const actionId = actionIdentifier === DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier;
        listener({ notification, actionId });
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
