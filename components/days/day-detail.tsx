import SendEventButton from '@/components/card/send-event-button';
import DetailScreen from '@/components/ui/screen/detail-screen';
import ItemGate from '@/components/ui/screen/item-gate';

import DayPage from './day-page';
import ThroughTheYears from './through-the-years';

export default function DayDetail({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="day" id={id}>
      {(day) => (
        <DetailScreen kind="day" item={day} footer={<ThroughTheYears key={day.id} day={day} />}>
          <DayPage day={day} />
          <SendEventButton kind="day" item={day} />
        </DetailScreen>
      )}
    </ItemGate>
  );
}
