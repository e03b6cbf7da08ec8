import TrashPage from '@/components/trash/trash-page';

export default function TrashScreen() {
  return <TrashPage />;
}
