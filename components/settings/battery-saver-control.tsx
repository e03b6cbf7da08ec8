import SwitchRow from '@/components/ui/form/switch-row';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

export default function BatterySaverControl() {
  const { t } = useLanguage();
  const isEnabled = useSetting('batterySaver');
  const changeSettings = useChangeSettings();
  return (
    <SwitchRow
      icon="battery-heart-outline"
      label={t('settings.batterySaver.title')}
      hint={t('settings.batterySaver.hint')}
      value={isEnabled}
      onChange={(batterySaver) => changeSettings({ batterySaver })}
    />
  );
}
