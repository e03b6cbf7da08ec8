import { StyleSheet, View } from 'react-native';

import CheckboxIcon from '@/components/ui/form/checkbox-icon';
import Icon from '@/components/ui/icon';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SPACE } from '@/constants/tokens';
import type { DayCount } from '@/domain/days/count';
import { isRegionalVariant, type Holiday } from '@/domain/holidays/catalogue';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { countText } from '@/services/language/wording';

interface Props {
  readonly holiday: Holiday;
  readonly count: DayCount;
  readonly isAdded: boolean;
  readonly isSelected: boolean;
  readonly onToggle: (holiday: Holiday) => void;
}

export default function HolidayRow({ holiday, count, isAdded, isSelected, onToggle }: Props) {
  const language = useLanguage();
  const { t, format } = language;
  const isNarrowLayout = useIsNarrowLayout();
  const isToday = count.direction === 'today';
  const name = t(`holidays.names.${holiday}`);
  const details = [
    format.date(count.target, 'noYear'),
    isRegionalVariant(holiday) && t(`holidays.regions.${holiday}`),
    isAdded && t('holidays.added'),
  ].filter(Boolean);
  return (
    <Ruled>
      <Touch
        role="checkbox"
        aria-checked={isAdded || isSelected}
        aria-label={[name, countText(language, count), ...details].join(', ')}
        disabled={isAdded}
        onPress={() => onToggle(holiday)}
        style={styles.row}
      >
        {isAdded ? <Icon name="check" tone="muted" /> : <CheckboxIcon isChecked={isSelected} />}
        <View style={[styles.content, !isNarrowLayout && styles.inline]}>
          <View style={!isNarrowLayout && styles.content}>
            <Text tone={isAdded ? 'muted' : 'ink'}>{name}</Text>
            <Text variant="small" tone="muted">
              {details.join(' · ')}
            </Text>
          </View>
          <View style={styles.inline}>
            <Text variant="heading" tone="accent">
              {isToday ? t('count.today') : format.number(count.days)}
            </Text>
            {!isToday && (
              <Text variant="caption">{t('days.units.days', { count: count.days })}</Text>
            )}
          </View>
        </View>
      </Touch>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  // Full opacity keeps a disabled row readable.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    opacity: 1,
  },
  content: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
