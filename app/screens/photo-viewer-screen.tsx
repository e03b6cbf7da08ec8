import PhotoViewer from '@/components/timeline/photo-viewer';

import type { ScreenProps } from './screen-props';

export default function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  return <PhotoViewer {...route.params} />;
}
