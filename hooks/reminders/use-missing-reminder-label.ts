import { buildPlan, type PlanRecords } from '@/domain/reminders/plan';
import { useLanguage } from '@/hooks/use-language';

import { usePlanContext } from './use-reminder-status';

const NO_RECORDS: PlanRecords = { days: [], moments: [], goalHistories: [] };

/** Returns why no reminder will come for `records`, or null if the planner has one for them. */
export function useMissingReminderLabel(records: Partial<PlanRecords>): string | null {
  const { t } = useLanguage();
  const context = usePlanContext();
  if (!context.settings.notificationsOn) return t('reminders.status.off');
  const [next] = buildPlan({ ...NO_RECORDS, ...records }, context, 1);
  return next ? null : t('reminders.status.none');
}
