import AccentScope from '@/components/ui/accent-scope';
import DetailScreen from '@/components/ui/screen/detail-screen';
import ItemGate from '@/components/ui/screen/item-gate';
import Loaded from '@/components/ui/screen/loaded';
import { useQuery } from '@/hooks/use-query';
import { GOAL_HISTORY_QUERY } from '@/stores/goal-queries';

import GoalPage from './goal-page';

function GoalContent({ id }: { readonly id: string }) {
  const historyResult = useQuery(GOAL_HISTORY_QUERY, id);
  return <Loaded from={historyResult}>{(history) => <GoalPage storedHistory={history} />}</Loaded>;
}

export default function GoalDetail({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="goal" id={id}>
      {(goal) => (
        <AccentScope color={goal.color}>
          <DetailScreen kind="goal" item={goal}>
            <GoalContent id={id} />
          </DetailScreen>
        </AccentScope>
      )}
    </ItemGate>
  );
}
