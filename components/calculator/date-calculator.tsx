// TODO: not built yet.
export default function DateCalculator() {
  return null;
}
