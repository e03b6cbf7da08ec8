import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import BigNumber from '@/components/ui/page/big-number';
import Ruled from '@/components/ui/page/ruled';
import Photo from '@/components/ui/photo';
import Loaded from '@/components/ui/screen/loaded';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { FONTS, SIZE, SPACE } from '@/constants/tokens';
import { dateParts } from '@/domain/calendar/iso-date';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import type { EntryPreview } from '@/services/timeline/entry-previews';
import { ON_THIS_DAY_QUERY } from '@/stores/timeline-queries';

import { getEntryLabel } from './entry-label';

const COLLAPSED_ROW_COUNT = 3;

function OnThisDayRow({ entry }: { readonly entry: EntryPreview }) {
  const language = useLanguage();
  const { t, format } = language;
  const openItem = useOpenItem();
  const yearCount = dateParts(useToday()).year - dateParts(entry.date).year;
  const [photoId] = entry.photoIds;
  return (
    <Ruled>
      <Touch
        aria-label={`${t('timeline.yearsAgo', { count: yearCount })}, ${getEntryLabel(language, entry)}`}
        onPress={() => openItem({ kind: 'entry', id: entry.id })}
        style={styles.row}
      >
        {photoId && <Photo id={photoId} size="thumbnail" style={styles.photo} />}
        <View style={styles.texts}>
          {entry.excerpt ? (
            <Text numberOfLines={2} style={styles.excerpt}>
              {entry.excerpt}
            </Text>
          ) : null}
          <Text variant="small" tone="muted">
            {format.date(entry.date, 'full')}
          </Text>
        </View>
        <BigNumber
          value={format.number(yearCount)}
          caption={t('timeline.yearsAgoCaption', { count: yearCount })}
        />
      </Touch>
    </Ruled>
  );
}

/** Lists entries from today's date in earlier years. Renders nothing when there are none. */
export default function OnThisDay() {
  const { t } = useLanguage();
  const result = useQuery(ON_THIS_DAY_QUERY, useToday());
  const [isExpanded, setExpanded] = useState(false);
  if (result.status === 'loading' || result.data?.length === 0) return null;
  return (
    <Loaded from={result}>
      {(entries) => (
        <Section title={t('timeline.onThisDay')}>
          {(isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT)).map((entry) => (
            <OnThisDayRow key={entry.id} entry={entry} />
          ))}
          {!isExpanded && entries.length > COLLAPSED_ROW_COUNT && (
            <Row
              icon="chevron-down"
              tone="accent"
              label={t('timeline.showMore', { count: entries.length - COLLAPSED_ROW_COUNT })}
              onPress={() => setExpanded(true)}
            />
          )}
        </Section>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  photo: { width: SIZE.thumbnail, height: SIZE.thumbnail },
  texts: { flexGrow: 1, flexBasis: SIZE.emblem },
  excerpt: { fontFamily: FONTS.italic },
});
