import { StyleSheet, TextInput } from 'react-native';

import Row from '@/components/ui/list/row';
import { getScaledType } from '@/constants/theme';
import { FONTS, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useLineHeight } from '@/hooks/use-line-height';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly value: string;
  readonly isInvalid: boolean;
  readonly onChange: (text: string) => void;
}

/** The platform time pickers have no seconds, so these are typed. */
export default function SecondsRow({ value, isInvalid, onChange }: Props) {
  const { t } = useLanguage();
  const { colors, scheme, textScale } = useTheme();
  // Two digits are about one line height wide at any text size.
  const width = useLineHeight('body') + 2 * SPACE.lg;
  return (
    <Row label={t('moments.seconds')}>
      <TextInput
        allowFontScaling={false}
        aria-label={t('moments.seconds')}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        value={value}
        onChangeText={onChange}
        style={[
          styles.input,
          {
            width,
            fontSize: getScaledType('body', textScale).fontSize,
            color: isInvalid ? colors.danger : colors.accent,
            borderColor: isInvalid ? colors.danger : colors.outline,
          },
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZE.touch,
    marginVertical: SPACE.xs,
    padding: 0,
    borderRadius: RADIUS.page,
    borderWidth: SIZE.line,
    fontFamily: FONTS.semiBold,
    textAlign: 'center',
  },
});
