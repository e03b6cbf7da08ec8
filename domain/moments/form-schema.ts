import { mixed } from 'yup';

import { SCHEMAS } from '@/domain/records/schemas';

import type { TargetInput } from './target-input';

/**
 * The target must be in the future unless it equals `savedInstant`, so a reached Moment can still
 * be renamed. `savedInstant` is null for a new Moment.
 */
export function createMomentFormSchema(savedInstant: number | null, getNow: () => number) {
  return SCHEMAS.moment
    .pick(['title', 'timeZone', 'alertMinutes', 'ignoresDnd', 'sound', 'note'])
    .shape({
      target: mixed<TargetInput>()
        .defined()
        .test('target', ({ date, instant }, { createError }) => {
          if (date === '') return createError({ message: 'date' });
          if (instant === null) return createError({ message: 'seconds' });
          return (
            instant === savedInstant || instant > getNow() || createError({ message: 'ahead' })
          );
        }),
    });
}
