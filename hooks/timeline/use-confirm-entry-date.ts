import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { isUnlikelyEntryDate } from '@/domain/timeline/unlikely-date';
import { useConfirm } from '@/hooks/use-confirm';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

/** Returns a function that asks about a probably mistyped date, and accepts any other. */
export function useConfirmEntryDate() {
  const { t, format } = useLanguage();
  const today = useToday();
  const confirm = useConfirm();
  return async (date: IsoDate): Promise<boolean> => {
    if (!isUnlikelyEntryDate(date, today)) return true;
    return confirm({
      title: t('timeline.unlikelyDate.title', { year: dateParts(date).year }),
      message: t(date > today ? 'timeline.unlikelyDate.future' : 'timeline.unlikelyDate.past', {
        date: format.date(date, 'medium'),
      }),
      confirmLabel: t('timeline.unlikelyDate.confirm'),
      cancelLabel: t('editor.keepEditing'),
    });
  };
}
