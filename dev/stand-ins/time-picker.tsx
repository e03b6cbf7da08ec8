import { FONTS, SIZE } from '@/constants/tokens';
import type { TimePickerProps } from '@/services/ports/time-picker';

export default function TimePicker({
  label,
  value,
  scheme,
  accent,
  fontSize,
  onChange,
}: TimePickerProps) {
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value.slice(0, 5))}
      style={{ ...STYLE, fontSize, color: accent, colorScheme: scheme }}
    />
  );
}

const STYLE = {
  minHeight: SIZE.touch,
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily: FONTS.semiBold,
};
