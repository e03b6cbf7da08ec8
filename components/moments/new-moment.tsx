// TODO: not built yet.
export default function NewMoment() {
  return null;
}
