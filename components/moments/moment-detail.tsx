import { StyleSheet, View } from 'react-native';

import SendEventButton from '@/components/card/send-event-button';
import ReminderNotice from '@/components/ui/form/reminder-notice';
import Row from '@/components/ui/list/row';
import NoteText from '@/components/ui/page/note-text';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import Ruled from '@/components/ui/page/ruled';
import DetailScreen from '@/components/ui/screen/detail-screen';
import ItemGate from '@/components/ui/screen/item-gate';
import Wrap from '@/components/ui/wrap';
import { SPACE } from '@/constants/tokens';
import { localTime } from '@/domain/calendar/local-time';
import { soundOf } from '@/domain/moments/countdown';
import { resolveTargetZone } from '@/domain/moments/target-zone';
import type { Moment } from '@/domain/records/kinds';
import { useMomentStatus } from '@/hooks/moments/use-moment-status';
import { usePlanContext } from '@/hooks/reminders/use-reminder-status';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useZone } from '@/hooks/use-today';
import { describeReminders, formatZoneName } from '@/services/moments/schedule-wording';

import CountdownRing from './countdown-ring';
import DeviceTimeRow from './device-time-row';
import TimerButton from './timer-button';

export default function MomentDetail({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="moment" id={id}>
      {(moment) => (
        <DetailScreen kind="moment" item={moment}>
          <MomentPage moment={moment} />
          <SendEventButton kind="moment" item={moment} />
        </DetailScreen>
      )}
    </ItemGate>
  );
}

function MomentPage({ moment }: { readonly moment: Moment }) {
  const language = useLanguage();
  const { t, format } = language;
  const { colors } = useTheme();
  const deviceZone = useZone();
  const zone = resolveTargetZone(moment.timeZone, deviceZone);
  const planContext = usePlanContext();
  const { isReached, statusLabel } = useMomentStatus(moment.targetAt);
  const target = Date.parse(moment.targetAt);
  const { date, time } = localTime(target, zone);
  const color = isReached ? colors.muted : colors.accent;
  const isActive = moment.state === 'active';
  const { ringText, alertsText } = describeReminders(language, moment, planContext);

  return (
    <Page spine={color} style={!moment.note && styles.pageWithoutNote}>
      <PageHeading
        title={moment.title}
        caption={isReached ? t('count.reached') : undefined}
        color={color}
      />
      <View accessible role="timer" aria-label={statusLabel} style={styles.timer}>
        <CountdownRing moment={moment} color={color} />
      </View>
      {isActive && moment.timerSeconds !== null && (
        <Wrap style={styles.timerButtons}>
          <TimerButton timer={moment} action="extend" />
          <TimerButton timer={moment} action="restart" />
        </Wrap>
      )}
      <Row label={t('editor.date')} value={format.date(date, 'full')} />
      <Row label={t('moments.time')} value={format.time(time)} />
      {moment.timeZone && zone !== deviceZone && (
        <>
          <Row label={t('moments.zone.title')} value={formatZoneName(language, moment.timeZone)} />
          <DeviceTimeRow instant={target} />
        </>
      )}
      {isActive && alertsText !== '' && (
        <Row label={t('moments.alerts.title')} value={alertsText} />
      )}
      <Row label={t('moments.sound')} value={t(`moments.sounds.${soundOf(moment)}`)} />
      {isActive && !isReached && <ReminderNotice at={moment.ignoresDnd ? undefined : target} />}
      {isActive && moment.ignoresDnd && ringText !== '' && (
        <Row icon="bell-ring-outline" tone="muted" label={t('moments.ringAnywayHint')} />
      )}
      {moment.note ? (
        <Ruled>
          <NoteText>{moment.note}</NoteText>
        </Ruled>
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  pageWithoutNote: { paddingBottom: 0 },
  timer: { alignItems: 'center', paddingVertical: SPACE.xl },
  timerButtons: { justifyContent: 'center', paddingBottom: SPACE.lg },
});
