import { drawScenes } from '@/dev/sample/scenes';
import { seed } from '@/dev/sample/seed';
import { addDays } from '@/domain/calendar/iso-date';
import { openConnection } from '@/lib/sqlite-connection';
import { createCore, type Core } from '@/services/core';
import { setCheckIn } from '@/services/goals/check-ins';
import { moveItem } from '@/services/items/move';
import type { Ports } from '@/services/ports';
import { createQueue } from '@/services/queue';
import { createSync } from '@/services/sync';

import { createMemoryFiles, createMemoryKeyValue } from './memory-storage';

type Edit = (core: Core) => Promise<unknown>;

// expo-sqlite shares one connection per database name, so edits must not overlap.
const enqueue = createQueue();

async function requireFirstItem<K extends 'day' | 'goal'>({ library }: Core, kind: K) {
  const [item] = await library.select(kind, "WHERE state = 'active' ORDER BY sortIndex LIMIT 1");
  if (!item) throw new Error(`The second device has no active ${kind}. Sync one first.`);
  return item;
}

export const SECOND_DEVICE_EDITS: Record<string, Edit> = {
  'Add a Day': (core) =>
    seed(core, { days: [{ title: 'From the tablet', date: addDays(core.time.today(), 30) }] }),
  'Add a photo memory': async (core) => {
    const photoId = core.ports.device.randomId();
    const entry = { date: core.time.today(), text: 'Taken on the tablet', photoIds: [photoId] };
    await seed(core, { photos: [{ id: photoId }], entries: [entry] }, await drawScenes());
  },
  'Rename first Day': async (core) => {
    const day = await requireFirstItem(core, 'day');
    await core.library.write((tx) => tx.save('day', { ...day, title: 'Renamed on the tablet' }));
  },
  'Trash first Day': async (core) =>
    moveItem(core, { kind: 'day', id: (await requireFirstItem(core, 'day')).id }, 'trash'),
  'Check in first Goal': async (core) =>
    setCheckIn(core, (await requireFirstItem(core, 'goal')).id, core.time.today(), true),
};

/** Starts a fresh installation with its own database, pulls, applies `edit` and pushes. */
export function editOnSecondDevice(ports: Ports, edit: Edit): Promise<void> {
  return enqueue(async () => {
    const connection = await openConnection(':memory:');
    const core = createCore({
      ...ports,
      database: { ...ports.database, open: async () => connection, exists: async () => false },
      files: createMemoryFiles(),
      keyValue: createMemoryKeyValue(),
    });
    const sync = createSync(core);
    try {
      await core.open();
      await sync.pullNow();
      await edit(core);
      await sync.syncNow();
    } finally {
      await connection.close();
    }
  });
}
