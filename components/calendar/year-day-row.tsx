import { StyleSheet, View } from 'react-native';

import BigNumber from '@/components/ui/page/big-number';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SPACE } from '@/constants/tokens';
import { dateParts } from '@/domain/calendar/iso-date';
import type { OverviewRow } from '@/domain/days/year-overview';
import { useCategory } from '@/hooks/days/use-categories';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { describeOccasion } from '@/services/days/occasion-wording';

export default function YearDayRow({ day, date, occurrenceCount }: OverviewRow) {
  const language = useLanguage();
  const { t, format } = language;
  const today = useToday();
  const openItem = useOpenItem();
  const isNarrowLayout = useIsNarrowLayout();
  const { color } = useCategory(day.categoryId);
  const note =
    occurrenceCount > 1
      ? t('calendar.moreTimes', { count: occurrenceCount - 1 })
      : describeOccasion(language, day, date, today).label;
  return (
    <Touch
      aria-label={[day.title, format.date(date, 'heading'), note].filter(Boolean).join(', ')}
      onPress={() => openItem({ kind: 'day', id: day.id })}
      style={styles.row}
    >
      <Page spine={color} style={styles.page}>
        <View style={styles.labels}>
          <Text variant="label">{day.title}</Text>
          <Text variant="small" tone="muted">
            {[format.date(date, isNarrowLayout ? 'noYear' : 'weekday'), note]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        {!isNarrowLayout && (
          <BigNumber
            variant="headline"
            value={String(dateParts(date).day)}
            caption={format.date(date, 'shortMonth')}
            color={color}
          />
        )}
      </Page>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACE.sm },
  page: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  labels: { flex: 1 },
});
