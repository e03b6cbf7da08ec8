// TODO: not built yet.
export default function OnThisDayControl() {
  return null;
}
