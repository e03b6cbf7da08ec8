import NewEntry from '@/components/timeline/new-entry';

import type { ScreenProps } from './screen-props';

export default function NewEntryScreen({ route }: ScreenProps<'NewEntry'>) {
  return <NewEntry {...route.params} />;
}
