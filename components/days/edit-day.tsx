import ItemGate from '@/components/ui/item-gate';

import DayEditor from './day-editor';

export default function EditDay({ id }: { readonly id: string }) {
  return (
    <ItemGate editing kind="day" id={id}>
      {(day) => <DayEditor initialDay={day} />}
    </ItemGate>
  );
}
