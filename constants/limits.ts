/** Text limits count characters as people see them. */
export const LIMITS = {
  categoryName: 20,
  timelineName: 20,
  dayTitle: 40,
  momentTitle: 40,
  goalTitle: 30,
  goalUnit: 20,
  goalAmount: 1_000_000_000,
  note: 5000,
  /** A merge joins the notes that several devices wrote for one day. */
  mergedCheckInNote: 25_000,
  entryText: 5000,
  entryPhotos: 9,
  reminderOffsetDays: 30,
  minReminderMonths: 2,
  maxReminderMonths: 12,
  repeatInterval: 999,
  momentAlerts: 3,
  alertMinutes: 366 * 24 * 60,
  timerSeconds: 366 * 24 * 60 * 60,
  pendingReminders: 60,
  trashDays: 30,
} as const;
