import SwitchRow from '@/components/ui/form/switch-row';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

export default function OnThisDayControl() {
  const { t } = useLanguage();
  const changeSettings = useChangeSettings();
  return (
    <SwitchRow
      icon="history"
      label={t('timeline.onThisDay')}
      hint={t('timeline.onThisDayHint')}
      value={useSetting('onThisDay')}
      onChange={(onThisDay) => changeSettings({ onThisDay })}
    />
  );
}
