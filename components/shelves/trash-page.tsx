// TODO: not built yet.
export default function TrashPage() {
  return null;
}
