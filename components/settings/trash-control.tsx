import Row from '@/components/ui/list/row';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useTrashCount } from '@/hooks/trash/use-trash';
import { useLanguage } from '@/hooks/use-language';

export default function TrashControl() {
  const { t, format } = useLanguage();
  const navigator = useNavigator();
  const itemCount = useTrashCount();
  return (
    <Row
      icon="trash-can-outline"
      label={t('screens.trash')}
      value={itemCount ? format.number(itemCount) : undefined}
      onPress={() => navigator.navigate('Trash')}
    />
  );
}
