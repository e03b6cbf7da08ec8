import NewGoal from '@/components/goals/new-goal';

export default function NewGoalScreen() {
  return <NewGoal />;
}
