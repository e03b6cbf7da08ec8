import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import { OCCASION_ICONS } from '@/constants/occasions';
import { COVER_SCRIM, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { DayArrival } from '@/domain/days/arrival';
import type { DayCount } from '@/domain/days/count';
import type { Day } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

import Celebration from './celebration';
import ConfettiPattern from './confetti-pattern';
import HeroCount from './hero-count';

interface Props {
  readonly day: Day;
  readonly count: DayCount;
  readonly caption: string;
  readonly color: string;
  readonly celebratedArrival: DayArrival | null;
}

/** The top of a Day's page: its count over its cover or, without one, over `color`. */
export default function DayBanner({ day, count, caption, color, celebratedArrival }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const coverId = day.coverImageId;
  const tone = coverId ? 'onViewer' : 'onAccent';
  return (
    <View style={[styles.banner, coverId ? styles.withCover : { backgroundColor: color }]}>
      {coverId ? (
        <>
          <Photo id={coverId} size="full" label={t('days.fields.cover')} style={styles.cover} />
          <LinearGradient colors={COVER_SCRIM.aboveText} style={styles.fade} />
        </>
      ) : (
        <View style={styles.icon}>
          <Icon name={OCCASION_ICONS[day.occasion]} size={SIZE.swatch} tone={tone} />
        </View>
      )}
      {celebratedArrival && <ConfettiPattern tone={tone} />}
      <View style={styles.texts}>
        {coverId && (
          <LinearGradient colors={COVER_SCRIM.behindText} style={StyleSheet.absoluteFill} />
        )}
        {caption ? (
          <Text variant="caption" tone={tone}>
            {caption}
          </Text>
        ) : null}
        <Text variant="headline" role="heading" tone={tone}>
          {day.title}
        </Text>
        <HeroCount isInline count={count} color={colors[tone]} />
      </View>
      {celebratedArrival && <Celebration arrival={celebratedArrival} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    marginTop: -SPACE.lg,
    marginHorizontal: -SPACE.lg,
    borderTopLeftRadius: RADIUS.page,
    borderTopRightRadius: RADIUS.page,
    overflow: 'hidden',
  },
  withCover: { minHeight: SIZE.cover },
  cover: { position: 'absolute', inset: 0, borderRadius: 0 },
  fade: { height: SIZE.emblem },
  icon: { padding: SPACE.lg },
  texts: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
