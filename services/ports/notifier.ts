import type { MomentSound } from '@/constants/sounds';
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { ItemRef } from '@/domain/records/kinds';

import type { Stop } from './clock';

/** `undetermined`: a request can still show the system's prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `expired` means that `fireAt` had passed. */
export type ScheduleResult = 'scheduled' | 'denied' | 'expired';

/** Stored with a notification and returned unchanged. */
export interface NotificationPayload {
  readonly item: ItemRef<'day' | 'moment' | 'goal'>;
  /** Earlier than `fireAt` if Do Not Disturb moved the notification. */
  readonly dueAt: number;
  /** The Moment's `targetAt` or the Day's `date` when the notification was scheduled. */
  readonly target?: string;
  readonly checkInDay?: IsoDate;
}

export interface NotificationOptions {
  /** The Android channel. Its sound is immutable, so each sound needs its own `id`. */
  readonly channel?: { readonly id: string; readonly name: string };
  /** Defaults to the system sound. */
  readonly sound?: `moment_${MomentSound}`;
  readonly isTimeSensitive?: boolean;
  /** A button that opens the app. */
  readonly action?: { readonly id: string; readonly label: string };
  readonly payload?: NotificationPayload;
}

export interface LocalNotification {
  readonly id: string;
  readonly fireAt: number;
  readonly title: string;
  readonly body: string;
  readonly options: NotificationOptions;
}

export interface NotificationResponse {
  readonly notification: LocalNotification;
  /** Null for a tap on the notification itself. */
  readonly actionId: string | null;
}

export interface Notifier {
  /** Replaces any pending notification with the same `id`. */
  schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
    options?: NotificationOptions,
  ): Promise<ScheduleResult>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Unordered. */
  pending(): Promise<LocalNotification[]>;
  /** Returns the delivered notifications that are still in the notification centre. */
  getPresented(): Promise<LocalNotification[]>;
  /** Removes a delivered notification from the notification centre. */
  dismiss(id: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** False if Android withholds exact alarms. Notifications can then be an hour late. */
  canScheduleExactly(): boolean;
  /** Shows the system prompt if the platform still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  /** Enables banners in the foreground and reports each delivery there. */
  onDelivery(listener: () => void): Stop;
  /** Reports each response once, including the one that launched the app. */
  onResponse(listener: (response: NotificationResponse) => void): Stop;
}
