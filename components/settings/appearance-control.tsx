import ChoiceChips from '@/components/ui/form/choice-chips';
import Ruled from '@/components/ui/page/ruled';
import { APPEARANCES } from '@/domain/settings';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

export default function AppearanceControl() {
  const { t } = useLanguage();
  const selectedAppearance = useSetting('appearance');
  const changeSettings = useChangeSettings();
  return (
    <Ruled padded>
      <ChoiceChips
        label={t('settings.appearance.title')}
        choices={APPEARANCES}
        value={selectedAppearance}
        labelOf={(appearance) => t(`settings.appearance.${appearance}`)}
        onChange={(appearance) => changeSettings({ appearance })}
      />
    </Ruled>
  );
}
