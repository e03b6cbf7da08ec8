// TODO: not built yet.
export default function BackgroundPicker() {
  return null;
}
