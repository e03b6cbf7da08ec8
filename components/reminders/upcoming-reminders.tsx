// TODO: not built yet.
export default function UpcomingReminders() {
  return null;
}
