import { useAppStore } from '@/hooks/use-services';
import { bulkProgressStore } from '@/stores/bulk-progress-store';

import ProgressDialog from './progress-dialog';

/** Shows the progress of `useBulkAction`. The root mounts it once. */
export default function BulkProgressDialog() {
  const progress = useAppStore(bulkProgressStore, (state) => state.progress);
  return progress && <ProgressDialog progress={progress} />;
}
