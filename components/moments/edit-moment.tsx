import ItemGate from '@/components/ui/item-gate';

import MomentEditor from './moment-editor';

export default function EditMoment({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="moment" id={id} editing>
      {(moment) => <MomentEditor initialMoment={moment} />}
    </ItemGate>
  );
}
