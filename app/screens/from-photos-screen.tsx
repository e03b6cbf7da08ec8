import FromPhotosPage from '@/components/timeline/from-photos-page';

import type { ScreenProps } from './screen-props';

export default function FromPhotosScreen({ route }: ScreenProps<'FromPhotos'>) {
  return <FromPhotosPage {...route.params} />;
}
