import type { Damage } from '@/services/library/damage';
import { verifySnapshot } from '@/services/recovery/snapshot';

import { defineStore } from './define-store';
import type { Query } from './query';

export const recoveryStore = defineStore<{ damage: Damage | null }>(({ events, library }, set) => {
  const readState = () => ({ damage: library.getDamage() });
  events.on('damaged', () => set(readState()));
  events.on('recovered', () => set(readState()));
  return readState();
});

export const SNAPSHOT_TIME_QUERY: Query<number | undefined> = {
  kinds: [],
  read: (services) => verifySnapshot(services),
};

export const HAS_DAMAGED_FILE_QUERY: Query<boolean> = {
  kinds: [],
  read: ({ ports }) => ports.database.exists('damaged'),
};
