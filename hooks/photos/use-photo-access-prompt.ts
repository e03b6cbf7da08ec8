import { useConfirm } from '@/hooks/use-confirm';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';

/** After access to photos is denied, offers the way to the system's Settings. */
export function usePhotoAccessPrompt() {
  const { t } = useLanguage();
  const { ports } = useServices();
  const confirm = useConfirm();
  return async () => {
    const agreed = await confirm({
      title: t('photo.deniedTitle'),
      message: t('photo.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (agreed) await ports.device.openSettings('app');
  };
}
