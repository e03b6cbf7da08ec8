import ItemGate from '@/components/ui/screen/item-gate';

import GoalEditor from './goal-editor';

export default function EditGoal({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="goal" id={id} editing>
      {(goal) => <GoalEditor initialGoal={goal} />}
    </ItemGate>
  );
}
