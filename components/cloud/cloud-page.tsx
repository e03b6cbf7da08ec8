// TODO: not built yet.
export default function CloudPage() {
  return null;
}
