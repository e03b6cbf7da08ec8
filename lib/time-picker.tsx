import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { AppState, Platform, Pressable, StyleSheet, Text } from 'react-native';

import { FONTS, OPACITY, SIZE } from '@/constants/tokens';
import type { TimePickerProps } from '@/services/ports/time-picker';

/** The dialog has its own window, which App Lock cannot cover, so a return to the app closes it. */
function openAndroidDialog(options: AndroidNativeProps) {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    subscription.remove();
    void DateTimePickerAndroid.dismiss('time');
  });
  DateTimePickerAndroid.open(options);
}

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
      onPress={() => openAndroidDialog({ ...picker, is24Hour: uses24Hours })}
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
