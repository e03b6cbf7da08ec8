import { LIMITS } from '@/constants/limits';
import type { Entry } from '@/domain/records/kinds';
import {
  arrayOf,
  date,
  finiteNumber,
  flag,
  nullable,
  objectOf,
  optional,
  parseStoredValue,
  text,
} from '@/domain/stored-value';
import type { Core } from '@/services/core';
import type { Transaction } from '@/services/library/transaction';
import type { NewPhoto } from '@/services/photos';
import { copyPictures } from '@/services/photos/pick';

// Version 1 had a single new-entry draft, whose whole key is this prefix.
const NEW_DRAFT_KEY_PREFIX = ':new';

export type EntryFields = Pick<Entry, 'timelineId' | 'dayId' | 'date' | 'text' | 'photoIds'>;

export interface EntryDraft {
  /** For a stored entry, only the edited fields, so that synced changes to the others are kept. */
  readonly fields: Partial<EntryFields>;
  /** The values that `fields` replace. A save compares them to detect a concurrent synced edit. */
  readonly baseFields?: Partial<EntryFields>;
  /** Photos whose files are copied and whose records are not committed. */
  readonly photos: readonly NewPhoto[];
  /** True while the system picker is open, when Android may kill the process. */
  readonly isPickerOpen: boolean;
}

const isDraftFields = objectOf({
  timelineId: optional(text()),
  dayId: optional(nullable(text())),
  date: optional(date()),
  text: optional(text()),
  photoIds: optional(arrayOf(text())),
});

const isDraft = objectOf({
  fields: isDraftFields,
  baseFields: optional(isDraftFields),
  photos: arrayOf(
    objectOf({
      id: text(),
      localUri: text(),
      cloudAssetRef: nullable(text()),
      width: finiteNumber(),
      height: finiteNumber(),
    }),
  ),
  isPickerOpen: flag(),
});

/** Returns the draft key of an entry that is not stored yet. A stored entry's draft key is its id. */
export function getNewDraftKey(entryId: string): string {
  return `${NEW_DRAFT_KEY_PREFIX}:${entryId}`;
}

export function isNewDraftKey(key: string): boolean {
  return key.startsWith(NEW_DRAFT_KEY_PREFIX);
}

export function writeDraft({ library }: Core, key: string, draft: EntryDraft): Promise<void> {
  // The photo sweep keeps every file listed in the photoIds column.
  return library.write((tx) =>
    tx.run('REPLACE INTO drafts (key, photoIds, form) VALUES (?, ?, ?)', [
      key,
      JSON.stringify(draft.fields.photoIds ?? []),
      JSON.stringify(draft),
    ]),
  );
}

export function deleteDraft(tx: Transaction, key: string): Promise<void> {
  return tx.run('DELETE FROM drafts WHERE key = ?', [key]);
}

async function selectDrafts({ library }: Core) {
  const rows = await library.all<{ key: string; form: string }>(
    'SELECT key, form FROM drafts ORDER BY rowid DESC',
  );
  return Promise.all(
    rows.map(async ({ key, form }) => ({
      key,
      draft: parseStoredValue<EntryDraft>(form, isDraft),
      entry: await library.get('entry', key),
    })),
  );
}

/** Returns drafts by key, newest first, without those of trashed or locked entries. */
export async function readDrafts(core: Core): Promise<Map<string, EntryDraft>> {
  const accessible = (await selectDrafts(core)).filter(({ key, entry }) =>
    entry ? entry.state !== 'trashed' && !core.lock.hides(entry) : isNewDraftKey(key),
  );
  return new Map(accessible.flatMap(({ key, draft }) => (draft ? [[key, draft]] : [])));
}

async function addRecoveredPhotos(core: Core, draft: EntryDraft, entry: Entry | undefined) {
  const photoIds = [...(draft.fields.photoIds ?? entry?.photoIds ?? [])];
  const photos = [...draft.photos];
  const pictures = await core.ports.pictures.recoverPicked();
  if (pictures.length === 0) return draft;
  const remainingCount = LIMITS.entryPhotos - photoIds.length;
  const { failures } = await copyPictures(core, pictures, remainingCount, (photo) => {
    photos.push(photo);
    photoIds.push(photo.id);
  });
  for (const error of failures) core.events.emit('problem', { title: 'photo.unreadable', error });
  return { ...draft, photos, fields: { ...draft.fields, photoIds } };
}

/**
 * Runs at launch. Deletes damaged drafts and those of permanently deleted entries, and adds the
 * photos that were picked while Android had killed the process.
 */
export async function recoverDrafts(core: Core): Promise<void> {
  for (const { key, draft, entry } of await selectDrafts(core)) {
    if (!draft || (!entry && !isNewDraftKey(key))) {
      await core.library.write((tx) => deleteDraft(tx, key));
    } else if (draft.isPickerOpen) {
      const recovered = await addRecoveredPhotos(core, draft, entry);
      const { text, photoIds } = recovered.fields;
      const isBlank = isNewDraftKey(key) && !text && !photoIds?.length;
      if (isBlank) await core.library.write((tx) => deleteDraft(tx, key));
      else await writeDraft(core, key, { ...recovered, isPickerOpen: false });
    }
  }
}
