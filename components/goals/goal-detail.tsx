import DetailScreen from '@/components/ui/screen/detail-screen';
import ItemGate from '@/components/ui/screen/item-gate';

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
