import Row from '@/components/ui/list/row';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';

export default function BackgroundControl() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const background = useSetting('background');
  return (
    <Row
      icon="weather-sunset"
      label={t('backgrounds.title')}
      value={t(`backgrounds.styles.${background}`)}
      onPress={() => navigator.navigate('Background')}
    />
  );
}
