// TODO: not built yet.
export default function BackupPage() {
  return null;
}
