// TODO: not built yet.
export default function SettingsHome() {
  return null;
}
