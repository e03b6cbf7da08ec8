import DayDetail from '@/components/days/day-detail';
import GoalDetail from '@/components/goals/goal-detail';
import MomentDetail from '@/components/moments/moment-detail';
import EntryDetail from '@/components/timeline/entry-detail';

import type { ScreenProps } from './screen-props';

const DETAILS = { day: DayDetail, moment: MomentDetail, entry: EntryDetail, goal: GoalDetail };

export default function ItemScreen({ route }: ScreenProps<'Item'>) {
  const Detail = DETAILS[route.params.kind];
  return <Detail id={route.params.id} />;
}
