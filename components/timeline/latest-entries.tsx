import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import type { EntryPreview } from '@/services/timeline/entry-previews';

import EntryCard from './entry-card';

export default function LatestEntries({ entries }: { readonly entries: readonly EntryPreview[] }) {
  const { t } = useLanguage();
  // The tab paints its timelines first, and these heavier cards in the next frame.
  const deferredEntries = useDeferredValue(entries, []);
  if (deferredEntries.length === 0) return null;
  return (
    <View>
      <Text variant="caption" role="heading" style={styles.title}>
        {t('timeline.latestEntries')}
      </Text>
      <View style={styles.cards}>
        {deferredEntries.map((entry) => (
          <EntryCard key={entry.id} entry={entry} isReadOnly />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ title: { padding: SPACE.xs }, cards: { gap: SPACE.md } });
