import EditCheckIn from '@/components/goals/edit-check-in';

import type { ScreenProps } from './screen-props';

export default function EditCheckInScreen({ route }: ScreenProps<'EditCheckIn'>) {
  return <EditCheckIn {...route.params} />;
}
