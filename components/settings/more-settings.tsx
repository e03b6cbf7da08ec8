// TODO: not built yet.
export default function MoreSettings() {
  return null;
}
