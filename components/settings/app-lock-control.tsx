import { StyleSheet, View } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import SwitchRow from '@/components/ui/form/switch-row';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useAppLockDelayMinutes } from '@/hooks/lock/use-app-lock';
import { useIsPasscodeMissing } from '@/hooks/lock/use-is-passcode-missing';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { APP_LOCK_DELAYS_MINUTES } from '@/services/lock/app-lock';

export default function AppLockControl() {
  const { t } = useLanguage();
  const delayMinutes = useAppLockDelayMinutes();
  const isEnabled = delayMinutes !== null;
  const isPasscodeMissing = useIsPasscodeMissing(isEnabled);
  const runAction = useAction();
  const showNotice = useNotice();

  const changeDelay = (minutes: number | null) =>
    runAction(({ appLock }) => appLock.setDelayMinutes(minutes), 'tap');
  const enableLock = () =>
    runAction(async ({ appLock, ports }) => {
      if (await ports.deviceLock.hasPasscode()) await appLock.setDelayMinutes(0);
      else showNotice({ message: t('lock.app.passcodeRequired') });
    }, 'tap');
  const formatDelay = (count: number) =>
    count === 0 ? t('lock.app.immediately') : t('lock.app.afterMinutes', { count });

  return (
    <>
      <SwitchRow
        icon="shield-lock-outline"
        label={t('lock.app.title')}
        hint={t(isPasscodeMissing ? 'lock.app.passcodeMissing' : 'lock.app.hint')}
        value={isEnabled}
        onChange={isEnabled ? () => changeDelay(null) : enableLock}
      />
      {isEnabled && (
        <View style={styles.delay}>
          <Text variant="caption" aria-hidden>
            {t('lock.app.delay')}
          </Text>
          <ChoiceChips
            label={t('lock.app.delay')}
            choices={APP_LOCK_DELAYS_MINUTES}
            value={delayMinutes}
            labelOf={formatDelay}
            onChange={changeDelay}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ delay: { paddingVertical: SPACE.sm } });
