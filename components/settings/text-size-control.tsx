import Row from '@/components/ui/list/row';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';

import { getTextScaleLabel } from './text-scale-label';

export default function TextSizeControl() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const textScale = useSetting('textScale');
  return (
    <Row
      icon="format-size"
      label={t('settings.textSize.title')}
      value={getTextScaleLabel(t, textScale)}
      onPress={() => navigator.navigate('TextSize')}
    />
  );
}
