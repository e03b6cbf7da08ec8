import { StyleSheet, View } from 'react-native';

import Chip from '@/components/ui/form/chip';
import RadioRow from '@/components/ui/form/radio-row';
import SwitchRow from '@/components/ui/form/switch-row';
import Section from '@/components/ui/list/section';
import Ruled from '@/components/ui/page/ruled';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import Wrap from '@/components/ui/wrap';
import { CUES, SOUND_PACKS, type SoundPack } from '@/constants/sounds';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';
import { previewSound } from '@/services/feedback';

import Footnote from './footnote';

export default function SoundSettings() {
  const { t } = useLanguage();
  const services = useServices();
  const runAction = useAction();
  const changeSettings = useChangeSettings();
  const areSoundsOn = useSetting('soundsOn');
  const areHapticsOn = useSetting('hapticsOn');
  const selectedPack = useSetting('soundPack');

  function selectPack(soundPack: SoundPack) {
    previewSound(services, `${soundPack}_check`);
    // changeSettings would play a tap over the preview.
    void runAction(({ settings }) => settings.update({ soundPack }));
  }

  return (
    <ScrollScreen title={t('settings.sounds.title')}>
      <Section>
        <SwitchRow
          icon="volume-high"
          label={t('settings.sounds.effects')}
          value={areSoundsOn}
          onChange={(soundsOn) => changeSettings({ soundsOn })}
        />
        <SwitchRow
          icon="vibrate"
          label={t('settings.sounds.haptics')}
          value={areHapticsOn}
          onChange={(hapticsOn) => changeSettings({ hapticsOn })}
        />
      </Section>
      <Section title={t('settings.sounds.pack')}>
        <View role="radiogroup" aria-label={t('settings.sounds.pack')}>
          {SOUND_PACKS.map((soundPack) => (
            <RadioRow
              key={soundPack}
              label={t(`settings.sounds.packs.${soundPack}`)}
              hint={t(`settings.sounds.packHints.${soundPack}`)}
              isSelected={soundPack === selectedPack}
              onPress={() => selectPack(soundPack)}
            />
          ))}
        </View>
      </Section>
      <Section
        title={t('settings.sounds.listen', { pack: t(`settings.sounds.packs.${selectedPack}`) })}
      >
        <Ruled padded>
          <Wrap style={styles.chips}>
            {CUES.map((cue) => (
              <Chip
                key={cue}
                label={t(`settings.sounds.cues.${cue}`)}
                onPress={() => previewSound(services, `${selectedPack}_${cue}`)}
              />
            ))}
          </Wrap>
        </Ruled>
      </Section>
      <Footnote>{t('settings.sounds.hint')}</Footnote>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
