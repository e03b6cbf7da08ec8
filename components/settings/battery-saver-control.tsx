// TODO: not built yet.
export default function BatterySaverControl() {
  return null;
}
