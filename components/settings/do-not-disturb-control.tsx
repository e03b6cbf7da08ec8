// TODO: not built yet.
export default function DoNotDisturbControl() {
  return null;
}
