import Row from '@/components/ui/row';
import { useSyncStatus } from '@/hooks/cloud/use-sync-status';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

export default function CloudControl() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const { icon, stateText, detailText } = useSyncStatus();
  return (
    <Row
      icon={icon}
      label={t('sync.title')}
      value={stateText}
      hint={detailText}
      onPress={() => navigator.navigate('Cloud')}
    />
  );
}
