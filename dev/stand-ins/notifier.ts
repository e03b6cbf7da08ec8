import { DAY_MS } from '@/constants/time';
import type { Stop } from '@/services/ports/clock';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from '@/services/ports/notifier';

import type { Basics } from './basics';
import { createKnob } from './knob';
import { showBanner } from './notification-banner';

// A browser has no system notification sound.
const DEFAULT_SOUND = 'moment_chime';

export const notificationPermission = createKnob<NotificationPermission>(
  'notificationPermission',
  'granted',
);
const pendingList = createKnob<LocalNotification[]>('pendingNotifications', []);
const presentedList = createKnob<LocalNotification[]>('presentedNotifications', []);
const launchResponse = createKnob<NotificationResponse | null>('launchResponse', null);

function excludeId(notifications: readonly LocalNotification[], id: string): LocalNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

/** Delivers a banner and a sound while the tab is open. Its lists persist across reloads. */
export function createDevNotifier({ clock, speaker }: Basics) {
  const deliveryListeners = new Set<() => void>();
  const responseListeners = new Set<(response: NotificationResponse) => void>();
  let cancelTimer: Stop | undefined;
  let banner: { readonly id: string; readonly close: Stop } | undefined;

  function dismissNotification(id: string) {
    if (banner?.id === id) banner.close();
    presentedList.set(excludeId(presentedList.get(), id));
  }

  function sendResponse(response: NotificationResponse) {
    dismissNotification(response.notification.id);
    responseListeners.forEach((listener) => listener(response));
  }

  /** Simulates a response that starts a terminated app. */
  function relaunchWithResponse(response: NotificationResponse) {
    dismissNotification(response.notification.id);
    launchResponse.set(response);
    location.assign('/');
  }

  function deliverNotification(notification: LocalNotification) {
    const { id, options } = notification;
    pendingList.set(excludeId(pendingList.get(), id));
    presentedList.set([...excludeId(presentedList.get(), id), notification]);
    banner?.close();
    banner = {
      id,
      close: showBanner(notification, (actionId) => sendResponse({ notification, actionId })),
    };
    // Browsers reject audio before the first user interaction.
    if (navigator.userActivation.hasBeenActive)
      void speaker.playSound(options.sound ?? DEFAULT_SOUND);
    deliveryListeners.forEach((listener) => listener());
  }

  function restartTimer() {
    cancelTimer?.();
    const [next] = pendingList.get().sort((left, right) => left.fireAt - right.fireAt);
    if (!next) return;
    // setTimeout overflows after 24 days, so a long delay is split.
    cancelTimer = clock.after(Math.min(next.fireAt - clock.now(), DAY_MS), () => {
      if (next.fireAt <= clock.now()) deliverNotification(next);
      restartTimer();
    });
  }

  function setPending(notifications: LocalNotification[]) {
    pendingList.set(notifications);
    restartTimer();
  }

  const notifier: Notifier = {
    async schedule(id, fireAt, title, body, options = {}) {
      if (notificationPermission.get() !== 'granted') return 'denied';
      if (fireAt <= clock.now()) return 'expired';
      setPending([...excludeId(pendingList.get(), id), { id, fireAt, title, body, options }]);
      return 'scheduled';
    },
    cancel: async (id) => setPending(excludeId(pendingList.get(), id)),
    cancelAll: async () => setPending([]),
    pending: async () => pendingList.get(),
    getPresented: async () => presentedList.get(),
    dismiss: async (id) => dismissNotification(id),
    getPermission: async () => notificationPermission.get(),
    canScheduleExactly: () => true,
    async requestPermission() {
      if (notificationPermission.get() === 'undetermined') notificationPermission.set('granted');
      return notificationPermission.get();
    },
    onDelivery(listener) {
      deliveryListeners.add(listener);
      return () => deliveryListeners.delete(listener);
    },
    onResponse(listener) {
      responseListeners.add(listener);
      const response = launchResponse.get();
      launchResponse.set(null);
      if (response) listener(response);
      return () => responseListeners.delete(listener);
    },
  };

  restartTimer();
  return { ...notifier, sendResponse, relaunchWithResponse };
}
