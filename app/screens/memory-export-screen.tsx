import MemoryExportPage from '@/components/memory-export/memory-export-page';

export default function MemoryExportScreen() {
  return <MemoryExportPage />;
}
