import { createEvents, type Events } from './events';
import { followLanguage, type Language } from './language';
import { createLibrary, type Library } from './library';
import { createArchiveLock, type ArchiveLock } from './lock';
import { createPhotos, type Photos } from './photos';
import type { Ports } from './ports';
import { once } from './queue';
import { createSettings, type SettingsKeeper } from './settings';
import { createTime, type Time } from './time';

/** What every action stands on. Actions are plain functions that take it first. */
export interface Core {
  readonly ports: Ports;
  readonly events: Events;
  readonly library: Library;
  readonly settings: SettingsKeeper;
  readonly time: Time;
  readonly photos: Photos;
  readonly lock: ArchiveLock;
  language(): Language;
  /** Opens the database and reads the settings. After a failure, calling it again retries. */
  open(): Promise<unknown>;
}

export function createCore(ports: Ports): Core {
  const events = createEvents();
  const library = createLibrary(ports, events);
  const settings = createSettings(ports.keyValue, events);
  const loadSettings = once(settings.load);
  const unguarded = {
    ports,
    events,
    library,
    settings,
    time: createTime(ports, events),
    photos: createPhotos(ports, events),
    language: followLanguage(ports.device, settings, events),
    open: once(async () => {
      // The recovery screen needs the language and Archive Lock, so a failure waits for the settings.
      await Promise.all([library.open().finally(loadSettings), loadSettings()]);
      await lock.refresh();
    }),
  };
  const lock: ArchiveLock = createArchiveLock(unguarded);
  events.on('damaged', () => lock.relock());
  return { ...unguarded, lock };
}
