import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import Text from '@/components/ui/text';
import { getScaledType } from '@/constants/theme';
import { SIZE, SPACE, TYPE } from '@/constants/tokens';
import { withoutNul } from '@/domain/text';
import { useTheme } from '@/hooks/use-theme';

import FieldError from './field-error';

/** A placeholder cannot wrap, so the large variant grows only as far as one line allows. */
const MAX_HEADLINE_TEXT_SCALE = 1.5;

export interface FieldProps extends Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  readonly label: string;
  readonly value: string;
  /** The failed schema rule, if any. */
  readonly error?: string;
  readonly onChange: (text: string) => void;
  readonly ref?: Ref<TextInput>;
}

interface Props extends FieldProps {
  readonly variant?: 'headline' | 'body';
  readonly color?: string;
}

/** One line of text under its caption. A limit shows as an error and never cuts what is typed. */
export default function TextField({
  label,
  error,
  onChange,
  variant = 'body',
  color,
  ...input
}: Props) {
  const { colors, scheme, textScale } = useTheme();
  const scale = variant === 'headline' ? Math.min(textScale, MAX_HEADLINE_TEXT_SCALE) : textScale;
  return (
    <View style={styles.field}>
      <Text variant="caption" aria-hidden>
        {label}
      </Text>
      <TextInput
        allowFontScaling={false}
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        onChangeText={(text) => onChange(withoutNul(text))}
        {...input}
        style={[
          styles.input,
          {
            fontFamily: TYPE[variant].fontFamily,
            fontSize: getScaledType(variant, scale).fontSize,
            color: colors.ink,
            borderBottomColor: error ? colors.danger : (color ?? colors.accent),
          },
        ]}
      />
      <FieldError rule={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: SPACE.md },
  input: {
    minHeight: SIZE.touch,
    padding: 0,
    borderBottomWidth: SIZE.headingRule,
  },
});
