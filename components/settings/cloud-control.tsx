import Row from '@/components/ui/list/row';
import { useSyncStatus } from '@/hooks/cloud/use-sync-status';
import { useNavigator } from '@/hooks/navigation/use-navigator';

export default function CloudControl() {
  const navigator = useNavigator();
  const { icon, stateText, detailText } = useSyncStatus();
  return (
    <Row
      icon={icon}
      label={stateText}
      hint={detailText}
      onPress={() => navigator.navigate('Cloud')}
    />
  );
}
