import type { shelves as english } from '@/constants/strings/en/shelves';
import type { Translation } from '@/constants/strings/translation';

export const shelves: Translation<typeof english> = {};
