// TODO: not built yet.
export default function EditEntry(_: { readonly id: string }) {
  return null;
}
