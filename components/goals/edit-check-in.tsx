import AccentScope from '@/components/ui/accent-scope';
import ItemGate from '@/components/ui/screen/item-gate';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import { isIsoDate, type IsoDate } from '@/domain/calendar/iso-date';
import type { Goal } from '@/domain/records/kinds';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import { CHECK_IN_QUERY } from '@/stores/goal-queries';

import CheckInEditor from './check-in-editor';

function StoredCheckIn({ goal, day }: { readonly goal: Goal; readonly day: IsoDate }) {
  const result = useQuery(CHECK_IN_QUERY, goal.id, day);
  if (result.data) return <CheckInEditor goal={goal} day={day} content={result.data} />;
  return (
    <Screen>
      <TopBar />
      <Loaded from={result}>{() => null}</Loaded>
    </Screen>
  );
}

/** `day` can come from a link, so text that is not a date opens today. */
export default function EditCheckIn({ id, day }: { readonly id: string; readonly day: string }) {
  const today = useToday();
  return (
    <ItemGate kind="goal" id={id} editing>
      {(goal) => (
        <AccentScope color={goal.color}>
          <StoredCheckIn key={day} goal={goal} day={isIsoDate(day) ? day : today} />
        </AccentScope>
      )}
    </ItemGate>
  );
}
