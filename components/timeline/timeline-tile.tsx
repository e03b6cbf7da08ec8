import { StyleSheet, View } from 'react-native';

import Icon, { iconNamed } from '@/components/ui/icon';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SIZE, SPACE } from '@/constants/tokens';
import { addDays } from '@/domain/calendar/iso-date';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import type { TimelineSummary } from '@/services/timeline/summaries';
import { getTimelineName } from '@/services/timeline/timelines';
import type { TimelineInfo } from '@/stores/timelines-store';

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
  const today = useToday();
  const color = timeline.isReadOnly ? colors.muted : colors.accent;
  const name = getTimelineName(language, timeline);
  const countLabel = summary && t('timeline.entryCount', { count: summary.entryCount });

  function getStatusText() {
    if (timeline.isReadOnly) return t('pack.readOnly');
    if (!summary) return undefined;
    const { latestDate } = summary;
    if (!latestDate) return t('timeline.noEntries');
    if (latestDate === today) return t('timeline.latestToday');
    if (latestDate === addDays(today, -1)) return t('timeline.latestYesterday');
    return t('timeline.latest', { date: format.date(latestDate, 'medium') });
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
        <View style={styles.header}>
          <Icon name={iconNamed(timeline.icon)} size={SIZE.swatch} color={color} />
          <Text variant="headline" color={color}>
            {summary ? format.number(summary.entryCount) : BLANK_LINE}
          </Text>
        </View>
        <View>
          <Text variant="heading">{name}</Text>
          <Text variant="small" tone="muted">
            {getStatusText() ?? BLANK_LINE}
          </Text>
        </View>
      </Page>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  page: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
