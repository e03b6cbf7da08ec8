import Row from '@/components/ui/list/row';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

export default function ImportControl() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  return (
    <Row icon="import" label={t('screens.import')} onPress={() => navigator.navigate('Import')} />
  );
}
