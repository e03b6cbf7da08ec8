import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { OCCASION_ICONS } from '@/constants/occasions';
import { MAX_TEXT_SCALE_WITH_ICON, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { DayArrival } from '@/domain/days/arrival';
import { useCategory } from '@/hooks/days/use-categories';
import { useTodayMetrics } from '@/hooks/days/use-today-metrics';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLanguage } from '@/hooks/use-language';
import { useTextScale } from '@/hooks/use-text-scale';
import { formatArrival } from '@/services/days/memory-wording';

import ConfettiPattern from './confetti-pattern';

/** A longer headline is set in smaller type, so that more of it fits. */
const MAX_LARGE_HEADLINE_LENGTH = 18;

interface Props {
  readonly arrival: DayArrival;
  readonly height: number;
  readonly hasRowsBelow: boolean;
}

export default function TodayBanner({ arrival, height, hasRowsBelow }: Props) {
  const { id, occasion, categoryId } = arrival.day;
  const language = useLanguage();
  const openItem = useOpenItem();
  const { color } = useCategory(categoryId);
  const { lineCount } = useTodayMetrics();
  const hasSpaceForIcon = useTextScale() <= MAX_TEXT_SCALE_WITH_ICON;
  const headline = formatArrival(language, arrival);
  return (
    <Touch
      aria-label={language.t('today.arrival', { headline })}
      onPress={() => openItem({ kind: 'day', id })}
      style={[styles.banner, !hasRowsBelow && styles.rounded, { height, backgroundColor: color }]}
    >
      <ConfettiPattern tone="onAccent" />
      {hasSpaceForIcon && (
        <Icon name={OCCASION_ICONS[occasion]} size={SIZE.swatch} tone="onAccent" />
      )}
      <View style={styles.texts}>
        <Text variant="caption" tone="onAccent">
          {language.t('count.today')}
        </Text>
        <Text
          variant={headline.length > MAX_LARGE_HEADLINE_LENGTH ? 'heading' : 'headline'}
          tone="onAccent"
          numberOfLines={lineCount}
          // The middle keeps the age visible, but Android supports it on one line only.
          ellipsizeMode={lineCount === 1 ? 'middle' : 'tail'}
        >
          {headline}
        </Text>
      </View>
      <Icon name="chevron-right" tone="onAccent" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: -SPACE.lg,
    paddingHorizontal: SPACE.md,
    borderTopLeftRadius: RADIUS.page,
    borderTopRightRadius: RADIUS.page,
    overflow: 'hidden',
  },
  rounded: { borderRadius: RADIUS.page },
  texts: { flex: 1 },
});
