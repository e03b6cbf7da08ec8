import Row from '@/components/ui/list/row';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

export default function MoreControl() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  return (
    <Row
      icon="dots-horizontal"
      label={t('settings.more')}
      onPress={() => navigator.navigate('More')}
    />
  );
}
