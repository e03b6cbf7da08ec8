import type { IsoDate } from '@/domain/calendar/iso-date';
import { groupPhotosByDay, type DatedPhoto, type PhotoGroup } from '@/domain/timeline/photo-groups';
import { useRetainedState } from '@/hooks/use-retained-state';

export interface SelectablePhotoGroup extends PhotoGroup {
  /** `takenOn`, or else the date that the user assigned. A group without one cannot be selected. */
  readonly date: IsoDate | null;
  readonly isSelected: boolean;
}

/** Groups `datedPhotos` by day. Each group with a date is selected until it is toggled. */
export function usePhotoGroups(datedPhotos: readonly DatedPhoto[]) {
  const [assignedDate, assignDate] = useRetainedState<IsoDate | null>('assignedDate', null);
  const [excludedDays, setExcludedDays] = useRetainedState<(IsoDate | null)[]>('excludedDays', []);

  const groups = groupPhotosByDay(datedPhotos).map((group): SelectablePhotoGroup => {
    const date = group.takenOn ?? assignedDate;
    return { ...group, date, isSelected: date !== null && !excludedDays.includes(group.takenOn) };
  });
  const selectedDays = groups.flatMap(({ date, photos, isSelected }) =>
    date && isSelected ? { date, photos } : [],
  );

  function toggleGroup({ takenOn, isSelected }: SelectablePhotoGroup) {
    setExcludedDays((days) =>
      isSelected ? [...days, takenOn] : days.filter((day) => day !== takenOn),
    );
  }

  return { groups, selectedDays, toggleGroup, assignedDate, assignDate };
}
