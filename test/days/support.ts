import { readSortedDays } from '@/services/days/list';

export const TODAY = '2027-01-07';
export const OWN_ORDER = { sort: 'own', today: TODAY } as const;

/** Seed Days whose ids equal their titles. */
export function buildDays(...titles) {
  return titles.map((title) => ({ id: title, title, date: TODAY }));
}

export async function readTitles(device, sort = 'own') {
  const { entries } = await readSortedDays(device.library, { sort, today: TODAY });
  return entries.map(({ day }) => day.title);
}
