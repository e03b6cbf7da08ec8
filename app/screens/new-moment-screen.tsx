import NewMoment from '@/components/moments/new-moment';
import { useRevealCreatedItem } from '@/hooks/navigation/use-reveal-created-item';

export default function NewMomentScreen() {
  useRevealCreatedItem('moment');
  return <NewMoment />;
}
