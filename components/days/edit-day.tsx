// TODO: not built yet.
export default function EditDay(_: { readonly id: string }) {
  return null;
}
