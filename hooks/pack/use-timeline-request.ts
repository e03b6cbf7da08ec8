import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import type { TimelineFields } from '@/services/timeline/timelines';

/** Requests `timeline` while mounted, so that it is created however the pack arrives. */
export function useTimelineRequest(timeline: TimelineFields | undefined): void {
  const { pack, events } = useServices();
  const { name, icon } = timeline ?? {};

  useEffect(() => {
    if (name === undefined || icon === undefined) return;
    const reportError = (error: unknown) =>
      events.emit('problem', { title: 'errors.actionFailed', error });
    pack.requestTimeline({ name, icon }).catch(reportError);
    return () => void pack.withdrawTimelineRequest().catch(reportError);
  }, [pack, events, name, icon]);
}
