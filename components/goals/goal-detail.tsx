import DetailScreen from '@/components/ui/detail-screen';
import ItemGate from '@/components/ui/item-gate';

import GoalPage from './goal-page';

export default function GoalDetail({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="goal" id={id}>
      {(goal) => (
        <DetailScreen kind="goal" item={goal}>
          <GoalPage goal={goal} />
        </DetailScreen>
      )}
    </ItemGate>
  );
}
