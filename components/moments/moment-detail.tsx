// TODO: not built yet.
export default function MomentDetail(_: { readonly id: string }) {
  return null;
}
