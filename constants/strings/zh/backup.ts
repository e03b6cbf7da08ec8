import type { backup as english } from '@/constants/strings/en/backup';
import type { Translation } from '@/constants/strings/translation';

export const backup: Translation<typeof english> = {};
