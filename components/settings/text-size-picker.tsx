// TODO: not built yet.
export default function TextSizePicker() {
  return null;
}
