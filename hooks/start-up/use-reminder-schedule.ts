import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

export function useReminderSchedule(): void {
  const { reminders } = useServices();
  useEffect(() => reminders.start(), [reminders]);
}
