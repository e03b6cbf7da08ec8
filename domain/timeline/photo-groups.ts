import type { IsoDate } from '@/domain/calendar/iso-date';
import { groupBy } from '@/domain/group-by';
import type { Unstamped } from '@/domain/records/kinds';

export interface DatedPhoto {
  readonly photo: Unstamped<'photo'>;
  readonly takenOn: IsoDate | null;
}

export interface PhotoGroup {
  readonly takenOn: IsoDate | null;
  readonly photos: readonly Unstamped<'photo'>[];
}

/** Returns one group per day, oldest first, and then the photos without a date. */
export function groupPhotosByDay(photos: readonly DatedPhoto[]): PhotoGroup[] {
  const photosByDay = groupBy(photos, ({ takenOn }) => takenOn);
  const days = [...photosByDay.keys()].filter((day) => day !== null).sort();
  return [...days, null].flatMap((takenOn) => {
    const dayPhotos = photosByDay.get(takenOn);
    return dayPhotos ? { takenOn, photos: dayPhotos.map(({ photo }) => photo) } : [];
  });
}
