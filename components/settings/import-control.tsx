// TODO: not built yet.
export default function ImportControl() {
  return null;
}
