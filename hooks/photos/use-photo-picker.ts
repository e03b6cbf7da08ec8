import { useState } from 'react';

import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import type { NewPhoto } from '@/services/photos';
import { choosePictures, copyPictures } from '@/services/photos/pick';

import { usePhotoAccessPrompt } from './use-photo-access-prompt';

/** `pick(room)` opens the system's picker; `onPhoto` gets each photo once it is copied in. */
export function usePhotoPicker(onPhoto: (photo: NewPhoto) => void) {
  const { t } = useLanguage();
  const run = useAction();
  const notify = useNotice();
  const promptForAccess = usePhotoAccessPrompt();
  const [copying, setCopying] = useState(false);

  const pick = (room: number) =>
    run(async (services) => {
      const uris = await choosePictures(services, room);
      if (uris === 'denied') return promptForAccess();
      setCopying(true);
      const { leftOut, failures } = await copyPictures(services, uris, room, onPhoto);
      if (leftOut > 0) notify({ message: t('photo.leftOut', { count: leftOut }) });
      for (const error of failures)
        services.events.emit('problem', { title: 'photo.unreadable', error });
    }).then(() => setCopying(false));

  return { pick, copying };
}
