import type { Unstamped } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { saveItem } from '@/services/items/save';
import type { NewPhoto } from '@/services/photos';
import type { Stop } from '@/services/ports/clock';

import {
  deleteDraft,
  isNewDraftKey,
  writeDraft,
  type EntryDraft,
  type EntryFields,
} from './drafts';

const AUTOSAVE_INTERVAL_MS = 300;

export interface EditTarget {
  /** The stored entry, or a blank one whose id is already assigned. */
  readonly entry: Unstamped<'entry'>;
  readonly draftKey: string;
  readonly draft?: EntryDraft;
}

/** One open entry editor. It mirrors the form into a draft until the entry is saved or discarded. */
interface EditSession {
  readonly draftKey: string;
  readonly hasRestoredDraft: boolean;
  readonly initialFields: EntryFields;
  updateFields(fields: EntryFields): void;
  addPhoto(photo: NewPhoto): void;
  setPickerOpen(isOpen: boolean): Promise<void>;
  /** Writes a scheduled autosave now. Never rejects: a failure is emitted as a `problem`. */
  flushDraft(): Promise<void>;
  /** Reverts this session's edits. A restored draft is kept as it was opened. */
  discardChanges(): Promise<void>;
  discardDraft(): Promise<void>;
  /** Stores the entry and deletes its draft in one transaction. */
  saveEntry(fields: EntryFields): Promise<void>;
}

function pickEntryFields({ timelineId, dayId, date, text, photoIds }: EntryFields): EntryFields {
  return { timelineId, dayId, date, text, photoIds };
}

function getChangedFields(original: EntryFields, edited: EntryFields): Partial<EntryFields> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([name, value]) => String(value) !== String(original[name as keyof EntryFields]),
    ),
  );
}

export function createEditSession(core: Core, { entry, draftKey, draft }: EditTarget): EditSession {
  const initialFields = pickEntryFields({ ...entry, ...draft?.fields });
  const baseEntry = { ...entry, ...draft?.baseFields };
  const photos = [...(draft?.photos ?? [])];
  let currentFields = initialFields;
  let isPickerOpen = false;
  let isClosed = false;
  let cancelAutosave: Stop | undefined;

  // `discardChanges` can bring back a photo that an autosave has dropped from the draft.
  core.photos.hold(photos.map(({ id }) => id));

  const removeDraft = () => core.library.write((tx) => deleteDraft(tx, draftKey));

  async function persistDraft() {
    cancelAutosave?.();
    cancelAutosave = undefined;
    if (isClosed) return;
    const changedFields = getChangedFields(baseEntry, currentFields);
    // A new entry keeps every field, since the next editor has other defaults.
    const isNewEntry = isNewDraftKey(draftKey);
    const fields = isNewEntry ? currentFields : changedFields;
    const baseFields = isNewEntry
      ? {}
      : getChangedFields(currentFields, pickEntryFields(baseEntry));
    try {
      if (Object.keys(changedFields).length === 0 && !isPickerOpen) await removeDraft();
      else await writeDraft(core, draftKey, { fields, baseFields, photos, isPickerOpen });
    } catch (error) {
      core.events.emit('problem', { title: 'timeline.draftFailed', error });
    }
  }

  function scheduleAutosave() {
    cancelAutosave ??= core.ports.clock.after(AUTOSAVE_INTERVAL_MS, persistDraft);
  }

  async function closeSession(keptDraft: EntryDraft | undefined) {
    isClosed = true;
    if (keptDraft) await writeDraft(core, draftKey, keptDraft);
    else await removeDraft();
    core.photos.release(photos.map(({ id }) => id));
  }

  return {
    draftKey,
    hasRestoredDraft: draft !== undefined,
    initialFields,
    updateFields(fields) {
      currentFields = pickEntryFields(fields);
      scheduleAutosave();
    },
    addPhoto: (photo) => photos.push(photo),
    setPickerOpen(isOpen) {
      isPickerOpen = isOpen;
      return persistDraft();
    },
    async flushDraft() {
      if (cancelAutosave) await persistDraft();
    },
    discardChanges: () => closeSession(draft),
    discardDraft: () => closeSession(undefined),
    async saveEntry(fields) {
      // Closed first, so that an autosave queued behind this write cannot recreate the draft.
      isClosed = true;
      try {
        await saveItem(core, {
          kind: 'entry',
          opened: baseEntry,
          edited: fields,
          photos,
          async finish(savedEntry, tx) {
            await deleteDraft(tx, draftKey);
            return savedEntry;
          },
        });
      } catch (error) {
        isClosed = false;
        scheduleAutosave();
        throw error;
      }
    },
  };
}
