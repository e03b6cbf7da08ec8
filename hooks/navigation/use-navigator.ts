import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AllRoutes } from './routes';

/** A route of a tab's own stack can be named only from inside that tab. */
export function useNavigator() {
  return useNavigation<NativeStackNavigationProp<AllRoutes>>();
}
