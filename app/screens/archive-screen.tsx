import ArchivePage from '@/components/shelves/archive-page';

export default function ArchiveScreen() {
  return <ArchivePage />;
}
