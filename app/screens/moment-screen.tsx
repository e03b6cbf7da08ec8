import MomentDetail from '@/components/moments/moment-detail';

import type { ScreenProps } from './screen-props';

export default function MomentScreen({ route }: ScreenProps<'Moment'>) {
  return <MomentDetail {...route.params} />;
}
