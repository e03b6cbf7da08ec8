import { belongsToArchive, type Placement } from '@/domain/records/items';
import type { Core } from '@/services/core';

export interface ArchiveLock {
  isLocked(): boolean;
  /** Whether the lock stands between the owner and this item now. */
  hides(item: Placement): boolean;
  /** Asks the owner to authenticate if that is needed. False when they cancel. */
  unlock(): Promise<boolean>;
  /** A prompt, picker or share sheet of ours takes the app off screen without relocking. */
  duringSystemPrompt<Result>(prompt: () => Promise<Result>): Promise<Result>;
}

export function createArchiveLock({ settings }: Omit<Core, 'lock'>): ArchiveLock {
  const isLocked = () => settings.current().archiveLock;
  return {
    isLocked,
    hides: (item) => isLocked() && belongsToArchive(item),
    unlock: async () => !isLocked(),
    duringSystemPrompt: (prompt) => prompt(),
  };
}
