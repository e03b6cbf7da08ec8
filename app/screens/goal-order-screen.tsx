import GoalOrder from '@/components/goals/goal-order';

export default function GoalOrderScreen() {
  return <GoalOrder />;
}
