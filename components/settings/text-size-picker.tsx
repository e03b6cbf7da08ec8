import { View } from 'react-native';

import RadioRow from '@/components/ui/form/radio-row';
import Section from '@/components/ui/list/section';
import PreviewPage from '@/components/ui/page/preview-page';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import { TEXT_SCALES } from '@/domain/settings';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

import Footnote from './footnote';
import { getTextScaleLabel } from './text-scale-label';

export default function TextSizePicker() {
  const { t } = useLanguage();
  const selectedScale = useSetting('textScale');
  const changeSettings = useChangeSettings();
  return (
    <ScrollScreen title={t('settings.textSize.title')}>
      <View role="radiogroup" aria-label={t('settings.textSize.title')}>
        <Section>
          {TEXT_SCALES.map((textScale) => (
            <RadioRow
              key={textScale}
              label={getTextScaleLabel(t, textScale)}
              isSelected={textScale === selectedScale}
              onPress={() => changeSettings({ textScale })}
            />
          ))}
        </Section>
      </View>
      <PreviewPage />
      <Footnote>{t('settings.textSize.hint')}</Footnote>
    </ScrollScreen>
  );
}
