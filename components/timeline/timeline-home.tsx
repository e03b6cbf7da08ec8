// TODO: not built yet.
export default function TimelineHome() {
  return null;
}
