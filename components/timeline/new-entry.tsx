// TODO: not built yet.
export default function NewEntry(_: { readonly timelineId?: string; readonly date?: string }) {
  return null;
}
