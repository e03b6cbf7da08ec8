// TODO: not built yet.
export default function ArchiveControl() {
  return null;
}
