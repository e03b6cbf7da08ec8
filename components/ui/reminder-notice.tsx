// TODO: not built yet.
export default function ReminderNotice(_: { readonly at?: number }) {
  return null;
}
