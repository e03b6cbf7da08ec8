import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

import Swatches from './swatches';

/** Swatches bound to the `accent` setting. */
export default function AccentSwatches() {
  const { t } = useLanguage();
  const selectedAccent = useSetting('accent');
  const changeSettings = useChangeSettings();
  return (
    <Swatches
      label={t('settings.accent')}
      value={selectedAccent}
      onChange={(accent) => changeSettings({ accent })}
    />
  );
}
