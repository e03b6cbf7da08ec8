import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/ports/sharing';

import { fileAt } from './folders';

export function createSharing(): Sharing {
  return {
    share: (path, { mimeType, uti }) => shareAsync(fileAt(path).uri, { mimeType, UTI: uti }),
  };
}
