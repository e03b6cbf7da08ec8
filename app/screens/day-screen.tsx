import DayDetail from '@/components/days/day-detail';

import type { ScreenProps } from './screen-props';

export default function DayScreen({ route }: ScreenProps<'Day'>) {
  return <DayDetail {...route.params} />;
}
