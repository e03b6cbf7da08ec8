import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { FONTS, OPACITY, SIZE } from '@/constants/tokens';
import type { TimePickerProps } from '@/services/ports/time-picker';

export default function TimePicker(props: TimePickerProps) {
  const { label, value, text, uses24Hours, scheme, accent, fontSize, onChange } = props;
  // The picker works in UTC, where every wall-clock time exists exactly once.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}Z`),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={accent}
        themeVariant={scheme}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: uses24Hours })}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text allowFontScaling={false} style={[styles.time, { color: accent, fontSize }]}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  time: { fontFamily: FONTS.semiBold },
});
