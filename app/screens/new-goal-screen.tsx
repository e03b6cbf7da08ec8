import NewGoal from '@/components/goals/new-goal';
import { useRevealCreatedItem } from '@/hooks/navigation/use-reveal-created-item';

export default function NewGoalScreen() {
  useRevealCreatedItem('goal');
  return <NewGoal />;
}
