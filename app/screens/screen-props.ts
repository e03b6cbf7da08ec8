import type { RouteProp } from '@react-navigation/native';

import type { AllRoutes } from '@/hooks/navigation/routes';

export interface ScreenProps<Name extends keyof AllRoutes> {
  readonly route: RouteProp<AllRoutes, Name>;
}
