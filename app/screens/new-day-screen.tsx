import NewDay from '@/components/days/new-day';

import type { ScreenProps } from './screen-props';

export default function NewDayScreen({ route }: ScreenProps<'NewDay'>) {
  return <NewDay {...route.params} />;
}
