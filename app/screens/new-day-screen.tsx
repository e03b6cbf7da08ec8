import NewDay from '@/components/days/new-day';
import { useRevealCreatedItem } from '@/hooks/navigation/use-reveal-created-item';

import type { ScreenProps } from './screen-props';

export default function NewDayScreen({ route }: ScreenProps<'NewDay'>) {
  useRevealCreatedItem('day');
  return <NewDay {...route.params} />;
}
