// TODO: not built yet.
export default function MomentList() {
  return null;
}
