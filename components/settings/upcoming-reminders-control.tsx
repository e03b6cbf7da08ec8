// TODO: not built yet.
export default function UpcomingRemindersControl() {
  return null;
}
