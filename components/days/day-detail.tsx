// TODO: not built yet.
export default function DayDetail(_: { readonly id: string }) {
  return null;
}
