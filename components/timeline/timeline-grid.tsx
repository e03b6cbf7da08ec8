import { StyleSheet } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useColumnWidth } from '@/hooks/navigation/use-split-pane';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useLongestWordWidth } from '@/hooks/use-longest-word-width';
import { useNotice } from '@/hooks/use-notice';
import { useRetainedState } from '@/hooks/use-retained-state';
import { useTheme } from '@/hooks/use-theme';
import type { TimelineSummary } from '@/services/timeline/summaries';
import type { TimelineInfo } from '@/stores/timelines-store';

import Grid from './grid';
import TimelineDialog from './timeline-dialog';
import TimelineMenu from './timeline-menu';
import TimelineTile from './timeline-tile';

/** A tile's padding and spine, and its share of the screen's margins and of the gap. */
const TILE_INSETS = 2 * SPACE.md + SIZE.spine + SPACE.lg + SPACE.md / 2;

interface Props {
  readonly timelines: readonly TimelineInfo[];
  /** By timeline id. Undefined while they load. */
  readonly summaries: ReadonlyMap<string, TimelineSummary> | undefined;
}

export default function TimelineGrid({ timelines, summaries }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const navigator = useNavigator();
  const showNotice = useNotice();
  const [menuTimeline, setMenuTimeline] = useRetainedState<TimelineInfo | undefined>(
    'menuTimeline',
    undefined,
  );
  const [isCreating, setCreating] = useRetainedState('isCreating', false);
  const nameWidth = useLongestWordWidth(timelines.map(({ name }) => name).join(' '));
  const isNameTooWide = nameWidth + TILE_INSETS > useColumnWidth() / 2;
  const columnCount = useIsNarrowLayout() || isNameTooWide ? 1 : 2;

  function openMenu(timeline: TimelineInfo) {
    if (timeline.isDefault) showNotice({ message: t('timeline.defaultIsFixed') });
    else setMenuTimeline(timeline);
  }

  return (
    <>
      <Grid columnCount={columnCount} gap={SPACE.md}>
        {timelines.map((timeline) => (
          <TimelineTile
            key={timeline.id}
            timeline={timeline}
            summary={summaries?.get(timeline.id)}
            onPress={() => navigator.navigate('Timeline', { id: timeline.id })}
            onLongPress={() => openMenu(timeline)}
          />
        ))}
        <Touch
          aria-label={t('timeline.newTimeline')}
          onPress={() => setCreating(true)}
          style={[styles.createTile, { borderColor: colors.outline }]}
        >
          <Icon name="book-plus-outline" size={SIZE.swatch} tone="accent" />
          <Text variant="label" tone="accent" centered>
            {t('timeline.newTimeline')}
          </Text>
        </Touch>
      </Grid>
      {timelines.length > 1 && (
        <Text variant="small" tone="muted" centered>
          {t('timeline.longPressHint')}
        </Text>
      )}
      {menuTimeline && (
        <TimelineMenu timeline={menuTimeline} onClose={() => setMenuTimeline(undefined)} />
      )}
      {isCreating && <TimelineDialog onClose={() => setCreating(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  createTile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xl,
    borderRadius: RADIUS.page,
    borderWidth: SIZE.headingRule,
    borderStyle: 'dashed',
  },
});
