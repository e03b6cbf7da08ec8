import { useRoute } from '@react-navigation/native';

import { useNavigator } from '@/hooks/navigation/use-navigator';

/** Returns a function that shows another entry in the calling detail, without adding to Back. */
export function useReplaceEntry() {
  const navigator = useNavigator();
  // The split layout shows its default entry under the tab's route.
  const hasOwnRoute = useRoute().name !== 'TimelineTab';
  return (id: string) => {
    if (hasOwnRoute) navigator.setParams({ id });
    else navigator.navigate('TimelineTab', { screen: 'Entry', params: { id } });
  };
}
