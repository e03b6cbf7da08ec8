// TODO: not built yet.
export default function EditMoment(_: { readonly id: string }) {
  return null;
}
