import BackgroundPicker from '@/components/settings/background-picker';

export default function BackgroundScreen() {
  return <BackgroundPicker />;
}
