// TODO: not built yet.
export default function Paywall() {
  return null;
}
