// TODO: not built yet.
export default function ArchivePage() {
  return null;
}
