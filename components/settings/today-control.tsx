import SwitchRow from '@/components/ui/form/switch-row';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

export default function TodayControl() {
  const { t } = useLanguage();
  const changeSettings = useChangeSettings();
  return (
    <SwitchRow
      icon="calendar-today"
      label={t('today.setting')}
      hint={t('today.settingHint')}
      value={useSetting('showToday')}
      onChange={(showToday) => changeSettings({ showToday })}
    />
  );
}
