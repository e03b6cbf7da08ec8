import EditEntry from '@/components/timeline/edit-entry';

import type { ScreenProps } from './screen-props';

export default function EditEntryScreen({ route }: ScreenProps<'EditEntry'>) {
  return <EditEntry {...route.params} />;
}
