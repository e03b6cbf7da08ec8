import { View } from 'react-native';

import SwatchGroup from '@/components/ui/form/swatch-group';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import { CARD_TEXT_COLORS } from '@/constants/cards';
import { PALETTES } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly value: string;
  readonly onChange: (textColor: string) => void;
}

/** A row of dark text colours, which give a light card, and a row of light ones. */
export default function TextColorField({ value, onChange }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const darkOptions = CARD_TEXT_COLORS.map(({ name, light: color }) => ({
    value: color,
    color,
    label: name === 'neutral' ? t('studio.black') : t(`accents.${name}`),
    checkColor: PALETTES.light.onAccent,
    borderColor: name === 'neutral' ? colors.outline : undefined,
  }));
  const lightOptions = CARD_TEXT_COLORS.map(({ name, dark: color }) => ({
    value: color,
    color,
    label:
      name === 'neutral'
        ? t('studio.white')
        : t('studio.lightColor', { color: t(`accents.${name}`) }),
    checkColor: PALETTES.dark.onAccent,
    borderColor: name === 'neutral' ? colors.outline : undefined,
  }));
  const groupProps = { value: value.toUpperCase(), onChange };
  return (
    <Ruled padded>
      <Text variant="caption">{t('studio.textColor')}</Text>
      <View>
        <SwatchGroup {...groupProps} label={t('studio.darkTextColors')} options={darkOptions} />
        <SwatchGroup {...groupProps} label={t('studio.lightTextColors')} options={lightOptions} />
      </View>
    </Ruled>
  );
}
