import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/ui/icon';
import IconButton from '@/components/ui/icon-button';
import { KIND_ICONS } from '@/components/ui/kind-icons';
import Text, { type Tone } from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { OCCASION_ICONS } from '@/constants/occasions';
import { MAX_BAR_TEXT_SCALE, MAX_TEXT_SCALE_WITH_ICON, SPACE } from '@/constants/tokens';
import type { DayArrival } from '@/domain/days/arrival';
import { countMoment } from '@/domain/moments/countdown';
import type { MomentSummary } from '@/domain/moments/list-order';
import { useCategory } from '@/hooks/days/use-categories';
import { useOfferActions } from '@/hooks/days/use-memory-offer';
import { useTodayMetrics } from '@/hooks/days/use-today-metrics';
import { useMomentStatus } from '@/hooks/moments/use-moment-status';
import { useTick } from '@/hooks/moments/use-tick';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLanguage } from '@/hooks/use-language';
import { useTextScale } from '@/hooks/use-text-scale';
import { useToday } from '@/hooks/use-today';
import { formatArrival } from '@/services/days/memory-wording';
import { countdownText } from '@/services/language/wording';

interface LineProps {
  readonly icon: IconName;
  readonly iconColor?: string;
  readonly text: string;
  readonly tone?: Tone;
  /** The accessible name, if it differs from `text`. */
  readonly label?: string;
  readonly onPress: () => void;
  /** Rendered after the text, which then grows less so that its words stay whole. */
  readonly children?: ReactNode;
}

/** A button that fills its row of Today. */
export function TodayLine({ icon, iconColor, text, tone, label, onPress, children }: LineProps) {
  const { lineCount } = useTodayMetrics();
  const hasSpaceForIcon = useTextScale() <= MAX_TEXT_SCALE_WITH_ICON;
  return (
    <Touch aria-label={label ?? text} onPress={() => onPress()} style={styles.line}>
      {hasSpaceForIcon && <Icon name={icon} tone="accent" color={iconColor} />}
      <Text
        tone={tone}
        numberOfLines={lineCount}
        maxFontSizeMultiplier={children ? MAX_BAR_TEXT_SCALE : undefined}
        style={styles.text}
      >
        {text}
      </Text>
      {children}
    </Touch>
  );
}

export function ArrivalLine({ arrival }: { readonly arrival: DayArrival }) {
  const { id, occasion, categoryId } = arrival.day;
  const language = useLanguage();
  const openItem = useOpenItem();
  const { color } = useCategory(categoryId);
  const headline = formatArrival(language, arrival);
  return (
    <TodayLine
      icon={OCCASION_ICONS[occasion]}
      iconColor={color}
      text={headline}
      label={language.t('today.arrival', { headline })}
      onPress={() => openItem({ kind: 'day', id })}
    >
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
        {language.t('count.today')}
      </Text>
    </TodayLine>
  );
}

export function OfferLine({ arrival }: { readonly arrival: DayArrival }) {
  const { title, categoryId } = arrival.day;
  const { t } = useLanguage();
  const isToday = arrival.date === useToday();
  const { color } = useCategory(categoryId);
  const { addMemory, dismissOffer } = useOfferActions(arrival);
  const namedOffer = t('today.offer.named', { title });
  return (
    <View style={styles.offer}>
      <TodayLine
        icon="camera-plus-outline"
        iconColor={color}
        text={isToday ? t('today.offer.today') : namedOffer}
        label={isToday ? `${t('today.offer.today')}, ${title}` : namedOffer}
        onPress={addMemory}
      />
      <IconButton
        icon="close"
        tone="muted"
        label={t('today.offer.dismiss', { title })}
        onPress={dismissOffer}
      />
    </View>
  );
}

/** The only part of Today that renders each second. */
function Countdown({ moment }: { readonly moment: MomentSummary }) {
  const language = useLanguage();
  const now = useTick((instant) => instant);
  return (
    <Text variant="label" tone="accent" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
      {countdownText(language, countMoment(moment, now))}
    </Text>
  );
}

export function MomentLine({ moment }: { readonly moment: MomentSummary }) {
  const { id, title, targetAt } = moment;
  const { t } = useLanguage();
  const openItem = useOpenItem();
  const { statusLabel } = useMomentStatus(targetAt);
  return (
    <TodayLine
      icon={KIND_ICONS.moment}
      text={title}
      label={t('today.moment', { title, statusLabel })}
      onPress={() => openItem({ kind: 'moment', id })}
    >
      <Countdown moment={moment} />
    </TodayLine>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  text: { flex: 1, minWidth: 0 },
  offer: { flex: 1, flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
});
