import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Confetti from '@/components/ui/goal/confetti';
import { SPACE } from '@/constants/tokens';
import type { DayArrival } from '@/domain/days/arrival';
import { useIsScreenVisible } from '@/hooks/navigation/use-split-pane';
import { useAppStore, useServices } from '@/hooks/use-services';
import { useStillness } from '@/hooks/use-stillness';
import { arrivalFlagsStore, getArrivalFlag } from '@/stores/arrival-flags-store';

/** Longer than the confetti's animation. */
const DURATION_MS = 2000;

function FirstVisitConfetti({ flag }: { readonly flag: string }) {
  const services = useServices();
  const [isPlaying, setPlaying] = useState(
    () => !arrivalFlagsStore(services).getState().flags?.includes(flag),
  );

  useEffect(() => {
    if (!isPlaying) return;
    const { addFlag } = arrivalFlagsStore(services).getState();
    // After a failed write, the confetti only plays again at the next launch.
    addFlag(flag).catch(() => undefined);
    return services.ports.clock.after(DURATION_MS, () => setPlaying(false));
  }, [services, flag, isPlaying]);

  if (!isPlaying) return null;
  return (
    <View style={styles.origin}>
      <Confetti />
    </View>
  );
}

/** Plays confetti the first time that this device shows `arrival`, unless motion is reduced. */
export default function Celebration({ arrival }: { readonly arrival: DayArrival }) {
  const isLoaded = useAppStore(arrivalFlagsStore, ({ flags }) => flags !== null);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useStillness();
  if (!isLoaded || !isVisible || isMotionReduced) return null;
  const flag = getArrivalFlag(arrival, 'celebrated');
  return <FirstVisitConfetti key={flag} flag={flag} />;
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    top: '40%',
    bottom: 0,
    left: SPACE.xl,
    right: SPACE.xl,
    pointerEvents: 'none',
  },
});
