// TODO: not built yet.
export default function GoalList() {
  return null;
}
