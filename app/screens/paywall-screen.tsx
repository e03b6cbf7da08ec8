import Paywall from '@/components/paywall/paywall';

import type { ScreenProps } from './screen-props';

export default function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  return <Paywall {...route.params} />;
}
