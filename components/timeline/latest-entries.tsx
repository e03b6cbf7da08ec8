import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { dateParts } from '@/domain/calendar/iso-date';
import { groupBy } from '@/domain/group-by';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import type { EntryPreview } from '@/services/timeline/entry-previews';

import EntryCard from './entry-card';

export default function LatestEntries({ entries }: { readonly entries: readonly EntryPreview[] }) {
  const { t } = useLanguage();
  const currentYear = dateParts(useToday()).year;
  // The tab paints its timelines first, and these heavier cards in the next frame.
  const deferredEntries = useDeferredValue(entries, []);
  const entriesByYear = groupBy(deferredEntries, ({ date }) => dateParts(date).year);

  // A card shows no year, so its heading does.
  function getHeading(year: number, index: number): string {
    if (index > 0) return String(year);
    return year === currentYear
      ? t('timeline.latestEntries')
      : `${t('timeline.latestEntries')} · ${year}`;
  }

  return [...entriesByYear].map(([year, yearEntries], index) => (
    <View key={year}>
      <Text variant="caption" role="heading" style={styles.title}>
        {getHeading(year, index)}
      </Text>
      <View style={styles.cards}>
        {yearEntries.map((entry) => (
          <EntryCard key={entry.id} entry={entry} isReadOnly />
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({ title: { padding: SPACE.xs }, cards: { gap: SPACE.md } });
