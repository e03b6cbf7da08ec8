// TODO: not built yet.
export default function GoalDetail(_: { readonly id: string }) {
  return null;
}
