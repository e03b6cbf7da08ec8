import GoalList from '@/components/goals/goal-list';

export default function GoalsScreen() {
  return <GoalList />;
}
