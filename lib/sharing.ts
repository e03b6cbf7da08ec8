import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/ports/sharing';

import { getFileUri } from './folders';

export function createSharing(): Sharing {
  return {
    share: (path, { mimeType, uti }) => shareAsync(getFileUri(path), { mimeType, UTI: uti }),
  };
}
