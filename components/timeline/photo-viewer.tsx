// TODO: not built yet.
export default function PhotoViewer(_: { readonly id: string; readonly index: number }) {
  return null;
}
