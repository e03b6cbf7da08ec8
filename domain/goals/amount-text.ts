import { string } from 'yup';

import { LIMITS } from '@/constants/limits';
import { toAsciiDigits } from '@/domain/digits';

import { AMOUNT_DECIMALS } from './check-in-value';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "10,000" is ten in one region and ten thousand in another. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2}(,\d{3})+$/;

function normalizeAmount(text: string): string {
  return toAsciiDigits(text.trim()).replace(/[٫。．]/, '.');
}

/** Accepts a point or a comma as the decimal separator. Returns NaN for anything else. */
export function parseAmount(text: string): number {
  const normalized = normalizeAmount(text);
  if (!DECIMAL.test(normalized) || AMBIGUOUS_COMMA.test(normalized)) return NaN;
  return Number(Number(normalized.replace(',', '.')).toFixed(AMOUNT_DECIMALS));
}

function findAmountError(text: string, isZeroAllowed: boolean): string | null {
  if (isZeroAllowed && text.trim() === '') return null;
  if (AMBIGUOUS_COMMA.test(normalizeAmount(text))) return 'ambiguousNumber';
  const amount = parseAmount(text);
  if (amount > LIMITS.goalAmount) return `tooLarge:${LIMITS.goalAmount}`;
  if (isZeroAllowed) return amount >= 0 ? null : 'number';
  return amount > 0 ? null : 'positiveNumber';
}

/** A typed amount. With `isZeroAllowed`, empty text is valid too. */
export function buildAmountSchema({ isZeroAllowed }: { isZeroAllowed: boolean }) {
  return string()
    .defined()
    .test('amount', (text, { createError }) => {
      const message = findAmountError(text, isZeroAllowed);
      return message === null || createError({ message });
    });
}
