import ItemDetail from './item-detail';
import type { ScreenProps } from './screen-props';

export default function ItemScreen({ route }: ScreenProps<'Item'>) {
  return <ItemDetail {...route.params} />;
}
