import { StyleSheet, View } from 'react-native';

import ReminderNotice from '@/components/ui/form/reminder-notice';
import Row from '@/components/ui/list/row';
import NoteText from '@/components/ui/page/note-text';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import Ruled from '@/components/ui/page/ruled';
import DetailScreen from '@/components/ui/screen/detail-screen';
import ItemGate from '@/components/ui/screen/item-gate';
import { SPACE } from '@/constants/tokens';
import { localTime } from '@/domain/calendar/local-time';
import { soundOf } from '@/domain/moments/countdown';
import type { Moment } from '@/domain/records/kinds';
import { useMomentStatus } from '@/hooks/moments/use-moment-status';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useZone } from '@/hooks/use-today';

import CountdownRing from './countdown-ring';

export default function MomentDetail({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="moment" id={id}>
      {(moment) => (
        <DetailScreen kind="moment" item={moment}>
          <MomentPage moment={moment} />
        </DetailScreen>
      )}
    </ItemGate>
  );
}

function MomentPage({ moment }: { readonly moment: Moment }) {
  const { t, format } = useLanguage();
  const { colors } = useTheme();
  const zone = useZone();
  const { isReached, statusLabel } = useMomentStatus(moment.targetAt);
  const target = Date.parse(moment.targetAt);
  const { date, time } = localTime(target, zone);
  const color = isReached ? colors.muted : colors.accent;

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
      <Row label={t('editor.date')} value={format.date(date, 'full')} />
      <Row label={t('moments.time')} value={format.time(time)} />
      <Row label={t('moments.sound')} value={t(`moments.sounds.${soundOf(moment)}`)} />
      {!isReached && moment.state === 'active' && <ReminderNotice at={target} />}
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
});
