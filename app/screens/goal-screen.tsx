import GoalDetail from '@/components/goals/goal-detail';

import type { ScreenProps } from './screen-props';

export default function GoalScreen({ route }: ScreenProps<'Goal'>) {
  return <GoalDetail {...route.params} />;
}
