// TODO: not built yet.
export default function SearchPage() {
  return null;
}
