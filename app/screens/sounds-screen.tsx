import SoundSettings from '@/components/settings/sound-settings';

export default function SoundsScreen() {
  return <SoundSettings />;
}
