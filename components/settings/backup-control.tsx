// TODO: not built yet.
export default function BackupControl() {
  return null;
}
