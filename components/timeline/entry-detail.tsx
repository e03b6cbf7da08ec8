// TODO: not built yet.
export default function EntryDetail(_: { readonly id: string }) {
  return null;
}
