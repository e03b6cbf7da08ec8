// TODO: not built yet.
export default function MonthCalendar() {
  return null;
}
