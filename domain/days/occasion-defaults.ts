import type { IsoDate } from '@/domain/calendar/iso-date';
import type { Day } from '@/domain/records/kinds';

export const OCCASION_DEFAULT_FIELDS = [
  'repeat',
  'yearKnown',
  'reminderOffsets',
  'remindMilestones',
] as const;

type OccasionDefaults = Pick<Day, (typeof OCCASION_DEFAULT_FIELDS)[number]>;

const EVENT_DEFAULTS: OccasionDefaults = {
  repeat: 'none',
  yearKnown: true,
  reminderOffsets: [0],
  remindMilestones: false,
};

/** The values that a new Day has until its owner sets them. */
export function getOccasionDefaults(
  { occasion, date }: Pick<Day, 'occasion' | 'date'>,
  today: IsoDate,
): OccasionDefaults {
  // A future date is the next occurrence, so its year is not that of the birth or the death.
  const yearKnown = date <= today;
  switch (occasion) {
    case 'event':
      return EVENT_DEFAULTS;
    case 'birthday':
      return { ...EVENT_DEFAULTS, repeat: 'yearly', yearKnown, reminderOffsets: [0, 7] };
    case 'anniversary':
      return { ...EVENT_DEFAULTS, repeat: 'yearly', remindMilestones: true };
    case 'memorial':
      return { ...EVENT_DEFAULTS, repeat: 'yearly', yearKnown };
    case 'deadline':
      return { ...EVENT_DEFAULTS, reminderOffsets: [0, 7, 30] };
    case 'holiday':
      return { ...EVENT_DEFAULTS, repeat: 'yearly' };
  }
}
