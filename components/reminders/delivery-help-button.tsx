import { Platform } from 'react-native';

import IconButton from '@/components/ui/icon-button';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useLanguage } from '@/hooks/use-language';

/** Names the system settings that delay or block notifications. */
export default function DeliveryHelpButton() {
  const { t } = useLanguage();
  const confirm = useConfirm();
  const runAction = useAction();
  const title = t('reminders.upcoming.helpTitle');

  async function showHelp() {
    const isConfirmed = await confirm({
      title,
      message: t(
        Platform.OS === 'ios' ? 'reminders.upcoming.helpIos' : 'reminders.upcoming.helpAndroid',
      ),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.close'),
    });
    if (isConfirmed) await runAction(({ ports }) => ports.device.openSettings('app'));
  }

  return <IconButton icon="help-circle-outline" label={title} onPress={showHelp} />;
}
