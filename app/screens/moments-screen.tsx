import MomentList from '@/components/moments/moment-list';

export default function MomentsScreen() {
  return <MomentList />;
}
