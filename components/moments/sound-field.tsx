import ChoiceChips from '@/components/ui/form/choice-chips';
import Row from '@/components/ui/list/row';
import { MOMENT_SOUNDS, type MomentSound } from '@/constants/sounds';
import { soundOf } from '@/domain/moments/countdown';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { previewSound } from '@/services/feedback';

interface Props {
  readonly value: string;
  readonly onChange: (sound: MomentSound) => void;
}

/** Selecting a sound also plays it. */
export default function SoundField({ value, onChange }: Props) {
  const { t } = useLanguage();
  const services = useServices();

  function selectSound(sound: MomentSound) {
    onChange(sound);
    previewSound(services, `moment_${sound}`);
  }

  return (
    <Row label={t('moments.sound')} hint={t('moments.soundHint')}>
      <ChoiceChips
        label={t('moments.sound')}
        choices={MOMENT_SOUNDS}
        value={soundOf({ sound: value })}
        labelOf={(sound) => t(`moments.sounds.${sound}`)}
        onChange={selectSound}
      />
    </Row>
  );
}
