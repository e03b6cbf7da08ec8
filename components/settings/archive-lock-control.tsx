import SwitchRow from '@/components/ui/form/switch-row';
import { useIsPasscodeMissing } from '@/hooks/lock/use-is-passcode-missing';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useSetting } from '@/hooks/use-setting';

export default function ArchiveLockControl() {
  const { t } = useLanguage();
  const isEnabled = useSetting('archiveLock');
  const isPasscodeMissing = useIsPasscodeMissing(isEnabled);
  const runAction = useAction();
  const showNotice = useNotice();

  const disableLock = () => runAction(({ lock }) => lock.disable(), 'tap');
  const enableLock = () =>
    runAction(async ({ lock }) => {
      if (!(await lock.enable())) showNotice({ message: t('lock.passcodeRequired') });
    }, 'tap');

  return (
    <SwitchRow
      icon="lock-outline"
      label={t('lock.title')}
      hint={t(isPasscodeMissing ? 'lock.passcodeMissing' : 'lock.hint')}
      value={isEnabled}
      onChange={isEnabled ? disableLock : enableLock}
    />
  );
}
