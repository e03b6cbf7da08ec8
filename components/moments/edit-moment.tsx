import ItemGate from '@/components/ui/screen/item-gate';

import MomentEditor from './moment-editor';

export default function EditMoment({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="moment" id={id} editing>
      {(moment) => <MomentEditor initialMoment={moment} />}
    </ItemGate>
  );
}
