import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import Wrap from '@/components/ui/wrap';
import { SIZE, SPACE } from '@/constants/tokens';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useColumnWidth } from '@/hooks/navigation/use-split-pane';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useLongestWordWidth } from '@/hooks/use-longest-word-width';
import { useNotice } from '@/hooks/use-notice';
import { useRetainedState } from '@/hooks/use-retained-state';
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
  const hasFreeCell = timelines.length % columnCount !== 0;

  function openMenu(timeline: TimelineInfo) {
    if (timeline.isDefault) showNotice({ message: t('timeline.defaultIsFixed') });
    else setMenuTimeline(timeline);
  }

  const actions = (
    <>
      <Button
        look="secondary"
        icon="image-multiple-outline"
        label={t('fromPhotos.title')}
        grow
        onPress={() => navigator.navigate('FromPhotos')}
      />
      <Button
        look="secondary"
        icon="book-plus-outline"
        label={t('timeline.newTimeline')}
        grow
        onPress={() => setCreating(true)}
      />
    </>
  );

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
        {hasFreeCell && <View style={styles.actionCell}>{actions}</View>}
      </Grid>
      {!hasFreeCell && <Wrap>{actions}</Wrap>}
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

const styles = StyleSheet.create({ actionCell: { flexGrow: 1, gap: SPACE.sm } });
