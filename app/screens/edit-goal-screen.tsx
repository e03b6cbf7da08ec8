import EditGoal from '@/components/goals/edit-goal';

import type { ScreenProps } from './screen-props';

export default function EditGoalScreen({ route }: ScreenProps<'EditGoal'>) {
  return <EditGoal {...route.params} />;
}
