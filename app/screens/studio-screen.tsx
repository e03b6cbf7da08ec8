import CardStudio from '@/components/studio/card-studio';

import type { ScreenProps } from './screen-props';

export default function StudioScreen({ route }: ScreenProps<'Studio'>) {
  return <CardStudio {...route.params} />;
}
