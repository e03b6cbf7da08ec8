import SettingsHome from '@/components/settings/settings-home';

export default function SettingsScreen() {
  return <SettingsHome />;
}
