import type { importing as english } from '@/constants/strings/en/importing';
import type { Translation } from '@/constants/strings/translation';

export const importing: Translation<typeof english> = {};
