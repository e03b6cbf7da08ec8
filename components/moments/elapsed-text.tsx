import Text from '@/components/ui/text';
import { countMoment } from '@/domain/moments/countdown';
import type { MomentSummary } from '@/domain/moments/list-order';
import { useTick } from '@/hooks/moments/use-tick';
import { useLanguage } from '@/hooks/use-language';
import { countdownText } from '@/services/language/wording';

/** "Reached 00:12:40 ago": the only part of a past row that renders each second. */
export default function ElapsedText({ moment }: { readonly moment: MomentSummary }) {
  const language = useLanguage();
  const now = useTick((instant) => instant);
  const clock = countdownText(language, countMoment(moment, now));
  return (
    <Text aria-hidden variant="small" tone="muted">
      {language.t('moments.reachedClock', { clock })}
    </Text>
  );
}
