import LicenceList from '@/components/about/licence-list';

export default function LicencesScreen() {
  return <LicenceList />;
}
