/** Text limits count characters as people see them. */
export const LIMITS = {
  categoryName: 20,
  timelineName: 20,
  dayTitle: 40,
  momentTitle: 40,
  goalTitle: 30,
  note: 5000,
  entryText: 5000,
  entryPhotos: 9,
  reminderOffsetDays: 30,
  pendingReminders: 60,
  trashDays: 30,
} as const;
