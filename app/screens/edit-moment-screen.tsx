import EditMoment from '@/components/moments/edit-moment';

import type { ScreenProps } from './screen-props';

export default function EditMomentScreen({ route }: ScreenProps<'EditMoment'>) {
  return <EditMoment {...route.params} />;
}
