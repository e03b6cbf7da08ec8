import Row from '@/components/ui/list/row';
import type { Day } from '@/domain/records/kinds';
import { useMissingReminderLabel } from '@/hooks/reminders/use-missing-reminder-label';
import { useLanguage } from '@/hooks/use-language';
import { formatReminderOffsets } from '@/services/days/wording';

/** Shows the reminder offsets of `day`, or the reason why they produce no reminder. */
export default function DayReminderRow({ day }: { readonly day: Day }) {
  const { reminderOffsets, reminderMonths } = day;
  const language = useLanguage();
  const missingLabel = useMissingReminderLabel({ days: [{ ...day, remindMilestones: false }] });
  const hasOffsets = reminderOffsets.length + reminderMonths.length > 0;
  const offsetsLabel = formatReminderOffsets(language, reminderOffsets, reminderMonths);
  return (
    <Row
      label={language.t('days.fields.reminders')}
      value={hasOffsets ? (missingLabel ?? offsetsLabel) : offsetsLabel}
    />
  );
}
