import { useEffect } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useRetainedRef, useRetainedState } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import type { NewPhoto } from '@/services/photos';
import { copyPictures, pickPhotos } from '@/services/photos/pick';
import type { PickedPicture } from '@/services/ports/pictures';

import { usePhotoAccessPrompt } from './use-photo-access-prompt';

interface PendingPick {
  readonly result: Promise<boolean>;
  /** Aborted when the editor closes. */
  readonly controller: AbortController;
}

/**
 * Passes each picked photo to `onPhoto` once it is stored. The system's picker closes first and
 * fetches the originals afterwards, so the editor is usable while `isLoading`. A pick outlives a
 * recreated activity, so `onPhoto` must write to retained state.
 */
export function usePhotoPicker(onPhoto: (photo: NewPhoto, source: PickedPicture) => void) {
  const { t } = useLanguage();
  const services = useServices();
  const showNotice = useNotice();
  const promptForAccess = usePhotoAccessPrompt();
  const { progress, runTask } = useTask('photoWait');
  const [isLoading, setLoading] = useRetainedState('isPhotoLoading', false);
  const [percent, setPercent] = useRetainedState('photoPercent', 0);
  const pendingPickRef = useRetainedRef<PendingPick>('pendingPick', ({ controller }) =>
    controller.abort(),
  );

  // A Save that began in a destroyed activity could not close the new editor, so its wait ends.
  const cancelWait = progress?.onCancel;
  useEffect(() => cancelWait, [cancelWait]);

  function reportFailure(error: unknown) {
    services.events.emit('problem', { title: 'photo.unreadable', error });
  }

  /** Resolves to whether every picked photo was added. */
  async function addPhotos(maxCount: number, signal: AbortSignal): Promise<boolean> {
    const pictures = await pickPhotos(services, maxCount);
    if (pictures === 'denied') {
      await promptForAccess();
      return false;
    }
    const addedIds: string[] = [];
    const lateIds: string[] = [];
    const { leftOut, failures } = await copyPictures(
      services,
      pictures,
      maxCount,
      (photo, source) => {
        if (signal.aborted) {
          lateIds.push(photo.id);
          return;
        }
        onPhoto(photo, source);
        addedIds.push(photo.id);
        setPercent(Math.round((100 * addedIds.length) / pictures.length));
      },
    );
    if (leftOut > 0) showNotice({ message: t('photo.leftOut', { count: leftOut }) });
    failures.forEach(reportFailure);
    if (lateIds.length > 0) {
      services.photos.release(lateIds);
      showNotice({ message: t('photo.editorClosed', { count: lateIds.length }) });
    }
    return addedIds.length === pictures.length;
  }

  async function pick(maxCount: number): Promise<void> {
    if (pendingPickRef.current) return;
    setLoading(true);
    setPercent(0);
    const controller = new AbortController();
    const result = addPhotos(maxCount, controller.signal).catch((error: unknown) => {
      reportFailure(error);
      return false;
    });
    pendingPickRef.current = { result, controller };
    await result;
    pendingPickRef.current = null;
    setLoading(false);
  }

  /** Await before saving. False if the user cancels the wait, or a photo could not be added. */
  async function waitForPhotos(): Promise<boolean> {
    const operation = pendingPickRef.current?.result;
    if (!operation) return true;
    const result = await runTask(t('photo.adding'), (task) => task.waitFor(operation));
    return result.status === 'completed' && result.value;
  }

  return { pick, isLoading, waitForPhotos, waitProgress: progress && { ...progress, percent } };
}
