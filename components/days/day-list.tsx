// TODO: not built yet.
export default function DayList() {
  return null;
}
