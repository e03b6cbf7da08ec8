import ImportPage from '@/components/import/import-page';

export default function ImportScreen() {
  return <ImportPage />;
}
