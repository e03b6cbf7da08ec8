import Row from '@/components/ui/list/row';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

export default function AboutControl() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  return (
    <Row
      icon="information-outline"
      label={t('settings.about.link')}
      onPress={() => navigator.navigate('About')}
    />
  );
}
