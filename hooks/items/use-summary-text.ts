import { useLanguage } from '@/hooks/use-language';
import type { ItemSummary } from '@/services/items/summaries';

/** The two lines that describe `summary`. An entry without text uses its date as the title. */
export function useSummaryText(summary: ItemSummary): { title: string; subtitle: string } {
  const { t, format } = useLanguage();
  const kindText = t(`kinds.${summary.kind}`);
  if (!summary.title) return { title: format.date(summary.date, 'full'), subtitle: kindText };
  // Such a Day has the month and day of `date` only in its placeholder year.
  if (summary.isMovable && !summary.yearKnown) return { title: summary.title, subtitle: kindText };
  const dateText = format.date(summary.date, summary.yearKnown ? 'medium' : 'shortMonthAndDay');
  return { title: summary.title, subtitle: `${kindText} · ${dateText}` };
}
