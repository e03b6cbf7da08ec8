// TODO: not built yet.
export default function ArchiveLockControl() {
  return null;
}
