import NewEntry from '@/components/timeline/new-entry';
import { useRevealCreatedItem } from '@/hooks/navigation/use-reveal-created-item';

import type { ScreenProps } from './screen-props';

export default function NewEntryScreen({ route }: ScreenProps<'NewEntry'>) {
  useRevealCreatedItem('entry');
  return <NewEntry {...route.params} />;
}
