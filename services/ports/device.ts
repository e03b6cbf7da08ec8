import type { Scheme } from '@/constants/tokens';

export interface DeviceLocale {
  /** The owner's languages as BCP 47 tags, the preferred one first. */
  readonly languages: readonly string[];
  readonly region: string | null;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
  readonly uses24Hours: boolean;
}

/**
 * How the app's window came to exist; always `new` on iOS. For the other two, Android repeats the
 * launch intent of an earlier activity.
 */
export type LaunchKind = 'new' | 'recreated' | 'fromRecents';

export interface Device {
  randomId(): string;
  locale(): DeviceLocale;
  getLaunchKind(): LaunchKind;
  /** Sets the scheme of the system's pickers, sheets and prompts while they are over the app. */
  setAppearance(appearance: Scheme | 'system'): void;
  /** Sets the colour behind the app's views, which shows during a rotation or a resize. */
  setWindowColor(color: string): Promise<void>;
  /** Opens a web page in the browser. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system's Settings. */
  openSettings(page: 'app' | 'notifications' | 'exactAlarms'): Promise<void>;
}

export class PickerResultLostError extends Error {
  constructor() {
    super('Android destroyed the activity before its picker returned.');
  }
}
