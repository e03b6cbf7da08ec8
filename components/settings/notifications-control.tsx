// TODO: not built yet.
export default function NotificationsControl() {
  return null;
}
