import ItemGate from '@/components/ui/screen/item-gate';
import { useCloseDayDetail } from '@/hooks/days/use-close-day-detail';

import DayEditor from './day-editor';

export default function EditDay({ id }: { readonly id: string }) {
  const closeDayDetail = useCloseDayDetail();
  return (
    <ItemGate editing kind="day" id={id}>
      {(day) => <DayEditor initialDay={day} onSaved={closeDayDetail} />}
    </ItemGate>
  );
}
