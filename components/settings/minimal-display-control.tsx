import SwitchRow from '@/components/ui/form/switch-row';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

export default function MinimalDisplayControl() {
  const { t } = useLanguage();
  const isEnabled = useSetting('minimalDisplay');
  const changeSettings = useChangeSettings();
  const showNotice = useNotice();

  async function setMinimalDisplay(minimalDisplay: boolean) {
    const isSaved = await changeSettings({ minimalDisplay });
    // Enabling it removes this switch from the screen, so the notice names its new location.
    if (isSaved && minimalDisplay) {
      showNotice({ message: t('settings.minimalDisplay.enabled'), isAtTop: true });
    }
  }

  return (
    <SwitchRow
      icon="arrow-collapse-vertical"
      label={t('settings.minimalDisplay.title')}
      hint={t('settings.minimalDisplay.hint')}
      value={isEnabled}
      onChange={setMinimalDisplay}
    />
  );
}
