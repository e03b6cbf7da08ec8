import EditDay from '@/components/days/edit-day';

import type { ScreenProps } from './screen-props';

export default function EditDayScreen({ route }: ScreenProps<'EditDay'>) {
  return <EditDay {...route.params} />;
}
