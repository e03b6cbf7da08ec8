import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import { DRAG_HANDLE_INSET } from '@/components/ui/list/drag-handle';
import BigNumber from '@/components/ui/page/big-number';
import Page from '@/components/ui/page/page';
import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import { OCCASION_ICONS } from '@/constants/occasions';
import { OPACITY, RADIUS, SIZE, SPACE, TYPE } from '@/constants/tokens';
import type { DayCount } from '@/domain/days/count';
import type { DaySummary } from '@/domain/days/list';
import { useLanguage } from '@/hooks/use-language';
import { useLineHeight } from '@/hooks/use-line-height';
import { useLongestWordWidth } from '@/hooks/use-longest-word-width';
import { countParts } from '@/services/language/wording';

export const MIN_CARD_HEIGHT = SIZE.thumbnail + 2 * SPACE.md;
/** In line heights. When the title would be narrower than this, the count wraps below it. */
const MIN_TITLE_WIDTH = 4.5;

interface Props {
  readonly day: DaySummary;
  readonly count: DayCount;
  readonly subtitle: string;
  readonly color: string;
  readonly hasDragHandle: boolean;
}

export default function DayCard({ day, count, subtitle, color, hasDragHandle }: Props) {
  const language = useLanguage();
  const flexBasis = Math.max(
    useLineHeight('heading') * MIN_TITLE_WIDTH,
    useLongestWordWidth(day.title),
  );
  const isToday = count.direction === 'today';
  return (
    <Page spine={color} style={[styles.page, hasDragHandle && styles.besideHandle]}>
      {isToday && <View style={[styles.tint, { backgroundColor: color }]} />}
      {day.coverImageId && <Photo id={day.coverImageId} size="thumbnail" style={styles.cover} />}
      <View style={[styles.labels, { flexBasis }]}>
        <Text variant="heading">
          {day.title}
          {day.pinned && (
            <>
              {'\u00a0'}
              <Icon name="pin" size={SIZE.smallIcon} tone="muted" />
            </>
          )}
        </Text>
        <Text variant="small" tone="muted">
          {day.occasion !== 'event' && (
            <>
              <Icon name={OCCASION_ICONS[day.occasion]} size={TYPE.small.fontSize} color={color} />
              {'\u00a0'}
            </>
          )}
          {subtitle}
        </Text>
      </View>
      {isToday ? (
        <View style={[styles.badge, { backgroundColor: color }]}>
          <Text variant="heading" tone="onAccent">
            {language.t('count.today')}
          </Text>
        </View>
      ) : (
        <BigNumber {...countParts(language, count)} color={color} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {
    minHeight: MIN_CARD_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  tint: {
    position: 'absolute',
    inset: 0,
    opacity: OPACITY.tint,
    borderTopRightRadius: RADIUS.page,
    borderBottomRightRadius: RADIUS.page,
  },
  badge: { borderRadius: RADIUS.round, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  besideHandle: { paddingRight: DRAG_HANDLE_INSET },
  cover: { width: SIZE.thumbnail, height: SIZE.thumbnail, marginRight: 'auto' },
  // No `flexShrink`: Yoga would then ignore `flexBasis`, and the count would never wrap on phones.
  labels: { flexGrow: 1, maxWidth: '100%' },
});
