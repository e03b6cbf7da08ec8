import CloudPage from '@/components/cloud/cloud-page';

export default function CloudScreen() {
  return <CloudPage />;
}
