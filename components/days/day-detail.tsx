import DetailScreen from '@/components/ui/detail-screen';
import ItemGate from '@/components/ui/item-gate';

import DayPage from './day-page';

export default function DayDetail({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="day" id={id}>
      {(day) => (
        <DetailScreen kind="day" item={day}>
          <DayPage day={day} />
        </DetailScreen>
      )}
    </ItemGate>
  );
}
