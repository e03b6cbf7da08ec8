import { object, string, type InferType } from 'yup';

import { LIMITS } from '@/constants/limits';
import * as field from '@/domain/records/fields';
import type { Schedule } from '@/domain/records/schedule-schema';
import { fitsLimit } from '@/domain/text';

import { buildAmountSchema, parseAmount } from './amount-text';
import { getAmount, meetsTarget, type CheckInContent, type CheckInValue } from './check-in-value';

export const CHECK_IN_STATES = ['done', 'notDone', 'skipped'] as const;

/** A note that a merge has made longer than the limit stays editable. */
export function getNoteLimit(storedNote: string): number {
  return fitsLimit(storedNote, LIMITS.note) ? LIMITS.note : LIMITS.mergedCheckInNote;
}

export function buildCheckInFormSchema(noteLimit: number) {
  return object({
    state: field.choice(CHECK_IN_STATES),
    amountText: buildAmountSchema({ isZeroAllowed: true }).when('state', {
      is: 'skipped',
      then: () => string().defined(),
    }),
    note: field.prose(noteLimit),
  });
}

export type CheckInFormValues = InferType<ReturnType<typeof buildCheckInFormSchema>>;

export function getCheckInFormValues(
  { value, note }: CheckInContent,
  schedule: Schedule,
): CheckInFormValues {
  const progressState = meetsTarget(value, schedule) ? 'done' : 'notDone';
  return {
    state: value === 'skipped' ? 'skipped' : progressState,
    amountText: String(getAmount(value, schedule) || ''),
    note: note ?? '',
  };
}

function buildValue(
  { state, amountText }: CheckInFormValues,
  { target }: Schedule,
): CheckInValue | undefined {
  if (state === 'skipped') return 'skipped';
  if (target !== undefined) return parseAmount(amountText) || undefined;
  return state === 'done' ? 'done' : undefined;
}

/** Only what the owner changed, so that a save keeps what another device wrote meanwhile. */
export function getChangedContent(
  opened: CheckInFormValues,
  edited: CheckInFormValues,
  schedule: Schedule,
): Partial<CheckInContent> {
  const value = buildValue(edited, schedule);
  return {
    ...(value !== buildValue(opened, schedule) && { value }),
    ...(edited.note !== opened.note && { note: edited.note.trim() || null }),
  };
}
