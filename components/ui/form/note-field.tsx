import { StyleSheet, TextInput, View } from 'react-native';

import RuledPaper from '@/components/ui/page/ruled-paper';
import Text from '@/components/ui/text';
import { getScaledType } from '@/constants/theme';
import { SPACE, TYPE } from '@/constants/tokens';
import { characterCount, withoutNul } from '@/domain/text';
import { useLanguage } from '@/hooks/use-language';
import { useLineHeight } from '@/hooks/use-line-height';
import { useTheme } from '@/hooks/use-theme';

import FieldError from './field-error';
import type { FieldProps } from './text-field';

const COUNTER_FROM = 0.9;

interface Props extends FieldProps {
  readonly limit: number;
  readonly minLines?: number;
}

/** Ruled lines to write on, which grow with the text. */
export default function NoteField({
  label,
  error,
  onChange,
  limit,
  minLines = 2,
  ...input
}: Props) {
  const { format } = useLanguage();
  const { colors, scheme, textScale } = useTheme();
  const minHeight = useLineHeight('note') * minLines;
  const used = input.value.length >= limit * COUNTER_FROM ? characterCount(input.value) : 0;
  return (
    <View style={styles.field}>
      <RuledPaper>
        {/* An unseen copy gives the input its height, and a spare line, on every platform. */}
        <Text variant="note" aria-hidden style={[styles.copy, { minHeight }]}>
          {`${input.value}\n `}
        </Text>
        <TextInput
          allowFontScaling={false}
          multiline
          scrollEnabled={false}
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          onChangeText={(text) => onChange(withoutNul(text))}
          {...input}
          style={[styles.input, getScaledType('note', textScale), { color: colors.ink }]}
        />
      </RuledPaper>
      {used >= limit * COUNTER_FROM && (
        <Text variant="small" tone={used > limit ? 'danger' : 'muted'} style={styles.counter}>
          {`${format.number(used)} / ${format.number(limit)}`}
        </Text>
      )}
      <FieldError rule={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: SPACE.lg },
  copy: { opacity: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    padding: 0,
    fontFamily: TYPE.note.fontFamily,
    verticalAlign: 'top',
  },
  counter: { alignSelf: 'flex-end' },
});
