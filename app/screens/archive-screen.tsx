import ArchivePage from '@/components/archive/archive-page';

export default function ArchiveScreen() {
  return <ArchivePage />;
}
