import { ACCENTS } from '@/constants/tokens';
import { isoInstant } from '@/domain/calendar/local-time';
import { chunks } from '@/domain/chunks';
import { SORT_GAP } from '@/domain/ordering';
import {
  DEFAULT_CHECK_IN,
  DEFAULT_DAY,
  DEFAULT_ENTRY,
  DEFAULT_MOMENT,
  getGoalDefaults,
} from '@/domain/records/defaults';
import { checkInId } from '@/domain/records/ids';
import { KINDS, type Kind, type Unstamped } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import type { Transaction } from '@/services/library/transaction';
import { photoFileName, photoPath } from '@/services/photos/paths';

export const SCENE_SIZE = { width: 960, height: 720 };
const FILES_AT_ONCE = 50;

type Given<K extends Kind, Needed extends keyof Unstamped<K>> = readonly (Partial<Unstamped<K>> &
  Pick<Unstamped<K>, Needed>)[];

/** Records with only the fields that matter to whoever asks for them. */
export interface Seed {
  readonly categories?: Given<'category', 'name'>;
  readonly timelines?: Given<'timeline', 'name'>;
  readonly photos?: Given<'photo', 'id'>;
  readonly days?: Given<'day', 'title' | 'date'>;
  readonly moments?: Given<'moment', 'title' | 'targetAt'>;
  readonly entries?: Given<'entry', 'date'>;
  readonly goals?: Given<'goal', 'title'>;
  readonly checkIns?: Given<'checkIn', 'goalId' | 'day'>;
}

export function completeSeed({ ports, time }: Core, given: Seed): { [K in Kind]?: Unstamped<K>[] } {
  const now = isoInstant(time.now());
  const named = () => ({ id: ports.device.randomId() });
  const placed = (index: number) => ({ ...named(), sortIndex: (index + 1) * SORT_GAP });
  return {
    category: given.categories?.map((one, index) => ({
      ...placed(index),
      color: ACCENTS[0].light,
      ...one,
    })),
    timeline: given.timelines?.map((one, index) => ({
      ...placed(index),
      icon: 'airplane',
      isDefault: false,
      ...one,
    })),
    photo: given.photos?.map((one) => ({
      ...SCENE_SIZE,
      localUri: photoFileName(one.id),
      cloudAssetRef: null,
      ...one,
    })),
    day: given.days?.map((one, index) => ({ ...DEFAULT_DAY, ...placed(index), ...one })),
    moment: given.moments?.map((one) => ({
      ...DEFAULT_MOMENT,
      ...named(),
      startedAt: now,
      ...one,
    })),
    entry: given.entries?.map((one) => ({ ...DEFAULT_ENTRY, ...named(), ...one })),
    goal: given.goals?.map((one, index) => ({
      ...getGoalDefaults(one.startDate ?? time.today()),
      ...placed(index),
      ...one,
    })),
    checkIn: given.checkIns?.map((one) => ({
      ...DEFAULT_CHECK_IN,
      id: checkInId(one.goalId, one.day),
      createdAt: now,
      ...one,
    })),
  };
}

async function writePhotoFiles(
  { ports }: Core,
  ids: readonly string[],
  pictures: readonly Uint8Array[],
) {
  for (const batch of chunks([...ids.entries()], FILES_AT_ONCE)) {
    await Promise.all(
      batch.map(([index, id]) =>
        ports.files.write(photoPath(id), pictures[index % pictures.length]!),
      ),
    );
  }
}

/** Runs `writeRecords` while each photo gets one of `pictures` as its file, and commits after both. */
export async function writeWithPhotoFiles(
  core: Core,
  seedRecords: Seed,
  pictures: readonly Uint8Array[],
  writeRecords: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const ids = pictures.length > 0 ? (seedRecords.photos ?? []).map(({ id }) => id) : [];
  const release = core.photos.hold(ids);
  await core.library
    .write((tx) => Promise.all([writePhotoFiles(core, ids, pictures), writeRecords(tx)]), 'import')
    .finally(release);
}

/** Stores records through the write path, past the lock and the pack, and returns them. */
export async function seed(core: Core, given: Seed, pictures: readonly Uint8Array[] = []) {
  const records = completeSeed(core, given);
  await writeWithPhotoFiles(core, given, pictures, async (tx) => {
    for (const kind of KINDS) await tx.saveAll<Kind>(kind, records[kind] ?? []);
  });
  return records;
}
