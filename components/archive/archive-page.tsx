import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '@/components/ui/icon';
import Page from '@/components/ui/page/page';
import Loaded from '@/components/ui/screen/loaded';
import Loading from '@/components/ui/screen/loading';
import LockedState from '@/components/ui/screen/locked-state';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useArchive } from '@/hooks/archive/use-archive';
import { useIsLocked } from '@/hooks/lock/use-is-locked';
import { useIsPasscodeMissing } from '@/hooks/lock/use-is-passcode-missing';
import { useLockSession, useRelockOnUnmount } from '@/hooks/lock/use-lock-session';
import { useUnlock } from '@/hooks/lock/use-unlock';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';
import { useTheme } from '@/hooks/use-theme';
import type { ArchiveFilter } from '@/services/items/archive';

import ArchiveList from './archive-list';

export default function ArchivePage() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const isLocked = useIsLocked();
  const isPasscodeMissing = useIsPasscodeMissing(useSetting('archiveLock'));
  const [filter, setFilter] = useState<ArchiveFilter>('all');
  const { result: archive, loadMore } = useArchive(filter);
  useLockSession();
  useRelockOnUnmount();

  // A link opens this screen without unlocking it first.
  const unlock = useEffectEvent(useUnlock());
  useEffect(() => {
    if (isPasscodeMissing) unlock();
  }, [isPasscodeMissing]);

  return (
    <Screen>
      <TopBar title={t('screens.archive')} />
      {isPasscodeMissing && (
        <Page role="alert" spine={colors.danger} style={styles.warning}>
          <Icon name="lock-open-alert-outline" tone="danger" />
          <Text variant="small" maxFontSizeMultiplier={1.3} style={styles.warningText}>
            {t('lock.passcodeMissing')}
          </Text>
        </Page>
      )}
      {isLocked ? (
        <LockedState title={t('lock.archiveLocked')} />
      ) : (
        <Loaded from={archive}>
          {(contents) =>
            contents === 'locked' ? (
              <Loading />
            ) : (
              <ArchiveList
                {...contents}
                onFilterChange={setFilter}
                onEndReached={() => loadMore(contents)}
              />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
  },
  warningText: { flex: 1 },
});
