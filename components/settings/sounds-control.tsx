import Row from '@/components/ui/list/row';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';

export default function SoundsControl() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const soundsOn = useSetting('soundsOn');
  const soundPack = useSetting('soundPack');
  return (
    <Row
      icon="music-note-outline"
      label={t('settings.sounds.title')}
      value={soundsOn ? t(`settings.sounds.packs.${soundPack}`) : t('settings.off')}
      onPress={() => navigator.navigate('Sounds')}
    />
  );
}
