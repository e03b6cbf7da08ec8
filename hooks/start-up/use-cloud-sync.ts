import { useEffect } from 'react';

import { useConflictNotice } from '@/hooks/cloud/use-conflict-notice';
import { useUploadPrompt } from '@/hooks/cloud/use-upload-prompt';
import { useServices } from '@/hooks/use-services';

export function useCloudSync(): void {
  const { sync } = useServices();
  useConflictNotice();
  useUploadPrompt();
  useEffect(() => sync.start(), [sync]);
}
