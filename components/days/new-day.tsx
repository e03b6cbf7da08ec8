// TODO: not built yet.
export default function NewDay(_: { readonly date?: string }) {
  return null;
}
