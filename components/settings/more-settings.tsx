import ScrollScreen from '@/components/ui/screen/scroll-screen';
import { useLanguage } from '@/hooks/use-language';

import SettingsGroups from './settings-groups';

export default function MoreSettings() {
  const { t } = useLanguage();
  return (
    <ScrollScreen title={t('settings.more')}>
      <SettingsGroups tiers={['secondary']} />
    </ScrollScreen>
  );
}
