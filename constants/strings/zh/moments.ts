import type { moments as english } from '@/constants/strings/en/moments';
import type { Translation } from '@/constants/strings/translation';

export const moments: Translation<typeof english> = {};
