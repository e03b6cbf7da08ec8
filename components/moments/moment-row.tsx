import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import ItemSwipeRow from '@/components/ui/list/item-swipe-row';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import type { MomentSummary } from '@/domain/moments/list-order';
import { useMomentStatus } from '@/hooks/moments/use-moment-status';
import { usePlanContext } from '@/hooks/reminders/use-reminder-status';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useTextScale } from '@/hooks/use-text-scale';
import { useTheme } from '@/hooks/use-theme';
import { useToday, useZone } from '@/hooks/use-today';
import { describeReminders, formatZonedTarget } from '@/services/moments/schedule-wording';

import CountdownLine from './countdown-line';
import ElapsedText from './elapsed-text';
import TimerButton from './timer-button';

// The widest timer button with its margin, at the default text size.
const BUTTON_WIDTH = 112;

interface Props {
  readonly moment: MomentSummary;
  /** The row has moved below the upcoming Moments, where it is compact. */
  readonly isPast: boolean;
}

export default function MomentRow({ moment, isPast }: Props) {
  const { id, title, targetAt } = moment;
  const language = useLanguage();
  const { t } = language;
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const textScale = useTextScale();
  const today = useToday();
  const zone = useZone();
  const planContext = usePlanContext();
  const { isReached, statusLabel } = useMomentStatus(targetAt);

  const { willRing, ringText, alertsText } = describeReminders(language, moment, planContext);
  const targetText = formatZonedTarget(language, moment, zone, today);
  const scheduleLines = [ringText ? `${targetText} · ${ringText}` : targetText];
  if (alertsText) scheduleLines.push(t('moments.alerts.summary', { alerts: alertsText }));

  const color = isReached ? colors.muted : colors.accent;
  const isTimer = moment.timerSeconds !== null;
  // The button is drawn over the page, which leaves space for it beside or below the text.
  const besideButton = isTimer && !isNarrowLayout && { paddingRight: BUTTON_WIDTH * textScale };
  const aboveButton = isTimer && isNarrowLayout && { paddingBottom: SIZE.touch * textScale };

  return (
    <ItemSwipeRow
      kind="moment"
      id={id}
      title={title}
      label={[title, statusLabel, ...scheduleLines].join(', ')}
      controls={
        isTimer && (
          <View style={[styles.button, isPast && styles.pastButton]}>
            <TimerButton key={id} timer={moment} action={isReached ? 'restart' : 'extend'} />
          </View>
        )
      }
    >
      <Page spine={color} style={[styles.page, aboveButton]}>
        {isPast ? (
          <View style={besideButton}>
            <Text variant="heading">{title}</Text>
            <ElapsedText moment={moment} />
          </View>
        ) : (
          <>
            <View style={isReached && isNarrowLayout ? undefined : styles.heading}>
              <Text variant="heading" style={styles.title}>
                {title}
              </Text>
              {isReached ? (
                <Text variant="caption" maxFontSizeMultiplier={1.15}>
                  {t('count.reached')}
                </Text>
              ) : (
                <Icon
                  name={willRing ? 'bell-ring-outline' : 'bell-off-outline'}
                  size={SIZE.smallIcon}
                  tone="muted"
                />
              )}
            </View>
            <CountdownLine moment={moment} color={color} />
          </>
        )}
        {!(isPast && isTimer) && (
          <Text
            variant="small"
            tone="muted"
            style={besideButton && [besideButton, styles.timerSchedule]}
          >
            {scheduleLines.join('\n')}
          </Text>
        )}
      </Page>
    </ItemSwipeRow>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  timerSchedule: { paddingVertical: SPACE.sm },
  button: { position: 'absolute', right: SPACE.lg, bottom: SPACE.sm },
  pastButton: { bottom: SPACE.md },
});
