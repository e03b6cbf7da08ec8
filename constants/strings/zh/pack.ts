import type { pack as english } from '@/constants/strings/en/pack';
import type { Translation } from '@/constants/strings/translation';

export const pack: Translation<typeof english> = {};
