import { createEvents, type Events } from './events';
import { followLanguage, type LanguageSource } from './language';
import { createLibrary, type Library } from './library';
import { createArchiveLock, type ArchiveLock } from './lock';
import { createAppLock, type AppLock } from './lock/app-lock';
import { createDeviceSecurity } from './lock/device-security';
import { createPhotos, type Photos } from './photos';
import type { Ports } from './ports';
import { once } from './queue';
import { createSettings, type SettingsKeeper } from './settings';
import { createTime, type Time } from './time';

/** What every action stands on. Actions are plain functions that take it first. */
export interface Core extends LanguageSource {
  readonly ports: Ports;
  readonly events: Events;
  readonly library: Library;
  readonly settings: SettingsKeeper;
  readonly time: Time;
  readonly photos: Photos;
  readonly lock: ArchiveLock;
  readonly appLock: AppLock;
  /** Opens the database and reads the settings. After a failure, calling it again retries. */
  open(): Promise<unknown>;
}

export function createCore(ports: Ports): Core {
  const events = createEvents();
  const library = createLibrary(ports, events);
  const settings = createSettings(ports.keyValue, events);
  const { language, refreshLanguage } = followLanguage(ports.device, settings, events);
  const security = createDeviceSecurity(ports.deviceLock, language);
  const appLock = createAppLock(ports, events, security);
  const loadSettings = once(settings.load);
  const loadAppLock = once(appLock.load);
  const loadPreferences = () => Promise.all([loadAppLock(), loadSettings()]);
  const unguarded = {
    ports,
    events,
    library,
    settings,
    time: createTime(ports, events),
    photos: createPhotos(ports, events),
    language,
    refreshLanguage,
    appLock,
    open: once(async () => {
      // The recovery screen needs the language and both locks, so a failure waits for them.
      await Promise.all([library.open().finally(loadPreferences), loadPreferences()]);
      await lock.refresh();
    }),
  };
  const lock: ArchiveLock = createArchiveLock(unguarded, security);
  events.on('damaged', () => lock.relock());
  return { ...unguarded, lock };
}
