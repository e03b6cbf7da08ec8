import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import EmptyState from '@/components/ui/list/empty-state';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { localTime } from '@/domain/calendar/local-time';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import type { Damage } from '@/services/library/damage';
import { recoverLibrary, retryLibrary } from '@/services/recovery/restore';
import { SNAPSHOT_TIME_QUERY } from '@/stores/recovery-store';

export type RecoveryDestination = 'Backup' | 'Cloud';
type Choice = 'snapshot' | 'backup' | 'cloud' | 'empty' | 'retry';

const CHOICES_WITH_SNAPSHOT: readonly Choice[] = ['snapshot', 'backup', 'cloud', 'retry'];
const CHOICES_WITHOUT_SNAPSHOT: readonly Choice[] = ['backup', 'cloud', 'empty', 'retry'];
const DESTINATIONS: Partial<Record<Choice, RecoveryDestination>> = {
  backup: 'Backup',
  cloud: 'Cloud',
};
const ICONS: Record<Choice, IconName> = {
  snapshot: 'history',
  backup: 'folder-outline',
  cloud: 'cloud-download-outline',
  empty: 'file-outline',
  retry: 'refresh',
};

interface Props {
  readonly damage: Damage;
  /** Receives the screen to open once the library works again. */
  readonly onDestinationChange: (destination: RecoveryDestination | undefined) => void;
}

export default function RecoveryPage({ damage, onDestinationChange }: Props) {
  const { t, format } = useLanguage();
  const { zone } = useServices().time;
  const runAction = useAction();
  const snapshotTime = useQuery(SNAPSHOT_TIME_QUERY);
  const [runningChoice, setRunningChoice] = useState<Choice>();

  async function runChoice(choice: Choice) {
    setRunningChoice(choice);
    onDestinationChange(DESTINATIONS[choice]);
    await runAction(choice === 'retry' ? retryLibrary : recoverLibrary);
    setRunningChoice(undefined);
  }

  function describeSnapshot(takenAt: number | undefined) {
    if (takenAt === undefined) return t('recovery.noSnapshot');
    const { date, time } = localTime(takenAt, zone);
    return t('recovery.snapshot', {
      date: format.date(date, 'medium'),
      time: format.time(time.slice(0, 5)),
    });
  }

  const choices =
    snapshotTime.data === undefined ? CHOICES_WITHOUT_SNAPSHOT : CHOICES_WITH_SNAPSHOT;
  return (
    <Screen>
      <Loaded from={snapshotTime} failureTitle={t('errors.openFailed')}>
        {(takenAt) => (
          <EmptyState
            icon="lifebuoy"
            title={t(`recovery.title.${damage}`)}
            message={describeSnapshot(takenAt)}
          >
            {choices.map((choice, index) => (
              <Button
                key={choice}
                pill
                look={index === 0 ? 'primary' : 'secondary'}
                icon={ICONS[choice]}
                label={t(`recovery.choices.${choice}`)}
                busy={runningChoice === choice}
                disabled={runningChoice !== undefined}
                onPress={() => void runChoice(choice)}
              />
            ))}
            <Text variant="small" tone="muted" centered style={styles.footnote}>
              {t(`recovery.footnote.${damage}`)}
            </Text>
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { maxWidth: SIZE.dialog, marginTop: SPACE.sm },
});
