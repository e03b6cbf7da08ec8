// TODO: not built yet.
export default function ImportPage() {
  return null;
}
