import ItemGate from '@/components/ui/screen/item-gate';
import type { ItemRef } from '@/domain/records/kinds';

import StudioEditor from './studio-editor';

export default function CardStudio({ kind, id }: ItemRef) {
  return (
    <ItemGate kind={kind} id={id}>
      {(item) => <StudioEditor kind={kind} item={item} />}
    </ItemGate>
  );
}
