import EntryDetail from '@/components/timeline/entry-detail';

import type { ScreenProps } from './screen-props';

export default function EntryScreen({ route }: ScreenProps<'Entry'>) {
  return <EntryDetail {...route.params} />;
}
