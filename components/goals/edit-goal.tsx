// TODO: not built yet.
export default function EditGoal(_: { readonly id: string }) {
  return null;
}
