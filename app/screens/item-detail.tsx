import DayDetail from '@/components/days/day-detail';
import GoalDetail from '@/components/goals/goal-detail';
import MomentDetail from '@/components/moments/moment-detail';
import EntryDetail from '@/components/timeline/entry-detail';
import type { ItemRef } from '@/domain/records/kinds';

export default function ItemDetail({ kind, id }: ItemRef) {
  switch (kind) {
    case 'day':
      return <DayDetail id={id} />;
    case 'moment':
      return <MomentDetail id={id} />;
    case 'entry':
      return <EntryDetail id={id} />;
    case 'goal':
      return <GoalDetail id={id} />;
  }
}
