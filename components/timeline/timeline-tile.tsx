import { StyleSheet, View } from 'react-native';

import Icon, { iconNamed } from '@/components/ui/icon';
import BigNumber from '@/components/ui/page/big-number';
import Page from '@/components/ui/page/page';
import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SIZE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { TimelineSummary } from '@/services/timeline/summaries';
import { getTimelineName } from '@/services/timeline/timelines';
import type { TimelineInfo } from '@/stores/timelines-store';

import Grid from './grid';

const PHOTO_COUNT = 3;
// Reserves a line's height while the summary loads.
const BLANK_LINE = '\u00A0';

interface Props {
  readonly timeline: TimelineInfo;
  /** Undefined while it loads. */
  readonly summary: TimelineSummary | undefined;
  readonly onPress: () => void;
  readonly onLongPress: () => void;
}

export default function TimelineTile({ timeline, summary, onPress, onLongPress }: Props) {
  const language = useLanguage();
  const { t, format } = language;
  const { colors } = useTheme();
  const color = timeline.isReadOnly ? colors.muted : colors.accent;
  const name = getTimelineName(language, timeline);
  const countLabel = summary && t('timeline.entryCount', { count: summary.entryCount });
  const photoIds = summary?.recentPhotoIds.slice(0, PHOTO_COUNT) ?? [];

  function getStatusText() {
    if (timeline.isReadOnly) return t('pack.readOnly');
    if (!summary) return undefined;
    return summary.latestDate
      ? t('timeline.latest', { date: format.date(summary.latestDate, 'medium') })
      : t('timeline.noEntries');
  }

  return (
    <Touch
      aria-label={[name, countLabel, getStatusText()].filter(Boolean).join(', ')}
      accessibilityActions={
        timeline.isDefault ? [] : [{ name: 'options', label: t('timeline.options') }]
      }
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.tile}
    >
      <Page spine={color} style={styles.page}>
        <View style={[styles.header, { borderBottomColor: color }]}>
          <Icon name={iconNamed(timeline.icon)} size={SIZE.swatch} color={color} />
          <BigNumber
            variant="headline"
            color={color}
            value={summary ? format.number(summary.entryCount) : BLANK_LINE}
            caption={
              summary ? t('timeline.entryCountCaption', { count: summary.entryCount }) : BLANK_LINE
            }
          />
        </View>
        <View style={styles.titles}>
          <Text variant="heading">{name}</Text>
          <Text variant="small" tone="muted">
            {getStatusText() ?? BLANK_LINE}
          </Text>
        </View>
        {photoIds.length > 0 && (
          <Grid columnCount={PHOTO_COUNT} gap={SPACE.xs}>
            {photoIds.map((id, index) => (
              <Photo key={index} id={id} size="thumbnail" style={styles.photo} />
            ))}
          </Grid>
        )}
      </Page>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  page: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: SPACE.sm,
    borderBottomWidth: SIZE.headingRule,
  },
  titles: { flexGrow: 1 },
  photo: { aspectRatio: 1 },
});
