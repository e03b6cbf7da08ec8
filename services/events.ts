import mitt from 'mitt';

import type { Settings } from '@/domain/settings';
import type { TextKey } from '@/services/language/translate';
import type { ChangeSet } from '@/services/library/changes';
import type { Stop } from '@/services/ports/clock';

interface Problem {
  readonly title: TextKey;
  readonly error: unknown;
}

type EventMap = {
  /** A write has committed. */
  changed: ChangeSet;
  /** The settings that changed. */
  settings: Partial<Settings>;
  /** The language, or the device's date and time formats, changed. */
  language: undefined;
  /** Midnight passed, or the time or the zone was set. */
  time: undefined;
  foreground: undefined;
  /** The Archive locked or unlocked. */
  lock: undefined;
  /** App Lock locked, unlocked or was reconfigured. */
  appLock: undefined;
  /** The ownership of the expansion pack changed. */
  pack: undefined;
  /** A screen wants a photo whose file is not here. */
  photoWanted: string;
  /** A photo's file came from the cloud or a backup. */
  photoArrived: string;
  /** The sync status changed, or a pull completed. */
  sync: undefined;
  /** The pending reminders or the notification permission may have changed. */
  reminders: undefined;
  /** Items in the Trash expired, or are back because the date was corrected. */
  trashExpiry: undefined;
  /** The database is damaged or missing. */
  damaged: undefined;
  /** The database works again, and any record may have changed. */
  recovered: undefined;
  /** Background work failed, and the owner should know. */
  problem: Problem;
};

export interface Events {
  on<Name extends keyof EventMap>(name: Name, listener: (event: EventMap[Name]) => void): Stop;
  emit<Name extends keyof EventMap>(name: Name, event: EventMap[Name]): void;
  emit(
    name:
      | 'language'
      | 'lock'
      | 'appLock'
      | 'pack'
      | 'time'
      | 'foreground'
      | 'sync'
      | 'reminders'
      | 'trashExpiry'
      | 'damaged'
      | 'recovered',
  ): void;
}

export function createEvents(): Events {
  const emitter = mitt<EventMap>();
  return {
    emit: emitter.emit,
    on(name, listener) {
      // A listener's failure never fails the save that it heard of.
      const contained: typeof listener = (event) => {
        try {
          listener(event);
        } catch (error) {
          if (name === 'problem') throw error;
          emitter.emit('problem', { title: 'errors.refreshFailed', error });
        }
      };
      emitter.on(name, contained);
      return () => emitter.off(name, contained);
    },
  };
}

export function stopAll(...stops: readonly Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}
