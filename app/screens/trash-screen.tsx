import TrashPage from '@/components/shelves/trash-page';

export default function TrashScreen() {
  return <TrashPage />;
}
