import NewMoment from '@/components/moments/new-moment';

export default function NewMomentScreen() {
  return <NewMoment />;
}
