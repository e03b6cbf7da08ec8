import TimelineView from '@/components/timeline/timeline-view';

import type { ScreenProps } from './screen-props';

export default function TimelineScreen({ route }: ScreenProps<'Timeline'>) {
  return <TimelineView key={route.params.id} {...route.params} />;
}
