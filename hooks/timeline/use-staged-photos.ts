import { LIMITS } from '@/constants/limits';
import { usePhotoAccessPrompt } from '@/hooks/photos/use-photo-access-prompt';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useRetainedState, useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import {
  pickAndStagePhotos,
  releaseStagedPhotos,
  type StagedPhotos,
} from '@/services/timeline/photo-import';

const NO_PHOTOS: StagedPhotos = { photos: [], unreadablePictures: [] };

/** Collects photos over one or more picks. Those that no entry uses are deleted on unmount. */
export function useStagedPhotos() {
  const { t } = useLanguage();
  const services = useServices();
  const runAction = useAction();
  const showNotice = useNotice();
  const promptForAccess = usePhotoAccessPrompt();
  const { progress, runTask } = useTask('stagePhotos');
  const [staged, setStaged] = useRetainedState('stagedPhotos', NO_PHOTOS);
  const heldIds = useRetainedValue(
    'heldPhotoIds',
    () => new Set<string>(),
    (ids) => void runAction(() => releaseStagedPhotos(services, [...ids])),
  );
  const remainingCount = LIMITS.importedPhotos - staged.photos.length;

  async function pickPhotos() {
    const result = await runTask(t('fromPhotos.reading'), (task) =>
      pickAndStagePhotos(services, remainingCount, task),
    );
    if (result.status === 'failed')
      services.events.emit('problem', { title: 'fromPhotos.failed', error: result.error });
    if (result.status !== 'completed') return;
    if (result.value === 'denied') return promptForAccess();

    const { photos, unreadablePictures, excessCount } = result.value;
    for (const { photo } of photos) heldIds.add(photo.id);
    setStaged((previous) => ({
      photos: [...previous.photos, ...photos],
      unreadablePictures: [...previous.unreadablePictures, ...unreadablePictures],
    }));
    if (excessCount > 0) showNotice({ message: t('photo.leftOut', { count: excessCount }) });
  }

  return { ...staged, canPickMore: remainingCount > 0, pickPhotos, progress };
}
