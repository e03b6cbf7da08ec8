import { MINUTE_MS } from '@/constants/time';
import { useLanguage } from '@/hooks/use-language';
import { formatDuration } from '@/services/moments/format';

import { useTick } from './use-tick';

/** `statusLabel` has minute precision, so a screen reader is not interrupted each second. */
export function useMomentStatus(targetAt: string) {
  const language = useLanguage();
  const target = Date.parse(targetAt);
  const isReached = useTick((now) => now >= target);
  const totalMinutes = useTick((now) => Math.floor(Math.abs(target - now) / MINUTE_MS));
  const statusLabel = language.t(isReached ? 'moments.reachedAgo' : 'moments.durationLeft', {
    duration: formatDuration(language, totalMinutes),
  });
  return { isReached, statusLabel };
}
