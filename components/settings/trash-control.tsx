// TODO: not built yet.
export default function TrashControl() {
  return null;
}
