import MoreSettings from '@/components/settings/more-settings';

export default function MoreScreen() {
  return <MoreSettings />;
}
