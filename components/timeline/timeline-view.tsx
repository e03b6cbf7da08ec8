// TODO: not built yet.
export default function TimelineView(_: { readonly id: string }) {
  return null;
}
