// TODO: not built yet.
export default function SoundSettings() {
  return null;
}
