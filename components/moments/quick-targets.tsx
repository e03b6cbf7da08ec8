import { ScrollView, StyleSheet } from 'react-native';

import Chip from '@/components/ui/form/chip';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { SPACE } from '@/constants/tokens';
import { floorInstant } from '@/domain/calendar/local-time';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { playCue } from '@/services/feedback';
import { formatDuration } from '@/services/moments/format';

const PRESET_MINUTES = [5, 10, 15, 30, 60, 120];

interface Props {
  /** Receives a whole-second instant, measured from the time of the tap. */
  readonly onSelect: (instant: number) => void;
}

export default function QuickTargets({ onSelect }: Props) {
  const language = useLanguage();
  const services = useServices();

  function selectPreset(minutes: number) {
    const currentSecond = floorInstant(services.time.now(), SECOND_MS);
    onSelect(currentSecond + minutes * MINUTE_MS);
    playCue(services, 'tap');
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.presets}
    >
      {PRESET_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          label={language.t('moments.inDuration', { duration: formatDuration(language, minutes) })}
          onPress={() => selectPreset(minutes)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends to the page's edges, where a clipped chip shows that the row scrolls.
  scroll: { marginHorizontal: -SPACE.lg },
  presets: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
