import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { PhotoSize } from '@/services/photos/paths';

/** Undefined while it is looked up, and null while the file is not on this device. */
export function usePhotoUri(id: string, size: PhotoSize): string | null | undefined {
  const { photos, events } = useServices();
  const [found, setFound] = useState<{ id: string; uri: string | null }>();

  useEffect(() => {
    let wanted = true;
    const show = (uri: string | null) => wanted && setFound({ id, uri });
    // A file that cannot be decoded shows the same placeholder as one that is absent.
    const lookUp = () => photos.uri(id, size).then(show, () => show(null));
    void lookUp();
    const stop = events.on('photoArrived', (arrived) => arrived === id && lookUp());
    return () => {
      wanted = false;
      stop();
    };
  }, [photos, events, id, size]);

  return found?.id === id ? found.uri : undefined;
}
