/** Symbol keys. */
export const OCCASION_ICONS = {
  event: 'calendar-heart',
  birthday: 'cake-variant-outline',
  anniversary: 'heart-multiple-outline',
  memorial: 'candle',
  deadline: 'calendar-alert',
  holiday: 'calendar-star',
} as const;
