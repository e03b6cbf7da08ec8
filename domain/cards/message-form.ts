import { object } from 'yup';

import { LIMITS } from '@/constants/limits';
import * as field from '@/domain/records/fields';

/** Pasted line breaks become spaces. An empty message removes the line from the card. */
export function buildMessageFormSchema() {
  return object({
    message: field
      .prose(LIMITS.cardMessage)
      .transform((text: string) => text.replace(/\s+/g, ' ').trim()),
  });
}
