import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import CellText from '@/components/ui/calendar/cell-text';
import FieldError from '@/components/ui/form/field-error';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { GoalFormValues } from '@/domain/goals/goal-form';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { listWeekdays } from '@/services/goals/wording';

export default function WeekdaysField({ control }: { readonly control: Control<GoalFormValues> }) {
  const language = useLanguage();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const { value: weekdays, onChange } = field;
  const selectedColors = { backgroundColor: colors.accent, borderColor: colors.accent };

  function toggleWeekday(weekday: number) {
    const others = weekdays.filter((other) => other !== weekday);
    onChange(weekdays.includes(weekday) ? others : [...others, weekday].sort());
  }

  return (
    <>
      <View style={styles.weekdays}>
        {listWeekdays(language).map(({ weekday, date }) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touch
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={language.format.date(date, 'weekday')}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View
                style={[
                  styles.circle,
                  isSelected ? selectedColors : { borderColor: colors.outline },
                ]}
              >
                <CellText variant="label" tone={isSelected ? 'onAccent' : 'ink'}>
                  {language.format.date(date, 'weekdayInitial')}
                </CellText>
              </View>
            </Touch>
          );
        })}
      </View>
      <FieldError rule={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the row extends into the page's padding.
  weekdays: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    minWidth: SIZE.week,
  },
  target: { width: SIZE.touch, height: SIZE.touch, padding: SPACE.xxs },
  circle: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.round, borderWidth: SIZE.line },
});
