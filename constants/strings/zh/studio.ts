import type { studio as english } from '@/constants/strings/en/studio';
import type { Translation } from '@/constants/strings/translation';

export const studio: Translation<typeof english> = {};
