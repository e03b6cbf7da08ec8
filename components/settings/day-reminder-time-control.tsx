// TODO: not built yet.
export default function DayReminderTimeControl() {
  return null;
}
