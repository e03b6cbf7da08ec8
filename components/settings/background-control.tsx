// TODO: not built yet.
export default function BackgroundControl() {
  return null;
}
