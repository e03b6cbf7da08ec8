import type { ImportMessage } from '@/domain/import/types';
import type { Translate } from '@/services/language/translate';

const MAX_VALUE_LENGTH = 200;

export function formatMessage(t: Translate, { code, value = '' }: ImportMessage): string {
  return t(`importing.messages.${code}`, { value: value.slice(0, MAX_VALUE_LENGTH) });
}
