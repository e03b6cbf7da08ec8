export interface DeviceLocale {
  /** The owner's languages as BCP 47 tags, the preferred one first. */
  readonly languages: readonly string[];
  readonly region: string | null;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
  readonly uses24Hours: boolean;
}

export interface Device {
  randomId(): string;
  locale(): DeviceLocale;
  /** Opens this app's page in the system's Settings. */
  openSettings(page: 'app' | 'notifications'): Promise<void>;
}
