import ImportPage from '@/components/import/import-page';

import type { ScreenProps } from './screen-props';

export default function ImportScreen({ route }: ScreenProps<'Import'>) {
  return <ImportPage startsWithContacts={route.params?.source === 'contacts'} />;
}
