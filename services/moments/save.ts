import { isoInstant } from '@/domain/calendar/local-time';
import type { Moment, Unstamped } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { saveItem } from '@/services/items/save';

/** A new or changed `targetAt` restarts the progress indicator, and ends a quick timer. */
export function saveMoment(
  core: Core,
  opened: Unstamped<'moment'>,
  edited: Pick<
    Moment,
    'title' | 'targetAt' | 'timeZone' | 'alertMinutes' | 'ignoresDnd' | 'sound' | 'note'
  >,
): Promise<void> {
  const hasTargetChanged = edited.targetAt !== opened.targetAt;
  return saveItem(core, {
    kind: 'moment',
    opened,
    edited,
    finish: async (moment, tx, isNew) =>
      isNew || hasTargetChanged
        ? { ...moment, startedAt: isoInstant(tx.author.now), timerSeconds: null }
        : moment,
  });
}
