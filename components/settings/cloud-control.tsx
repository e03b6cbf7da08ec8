// TODO: not built yet.
export default function CloudControl() {
  return null;
}
