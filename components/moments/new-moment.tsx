import { useState } from 'react';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { floorInstant, isoInstant } from '@/domain/calendar/local-time';
import { DEFAULT_MOMENT } from '@/domain/records/defaults';
import { useServices } from '@/hooks/use-services';

import MomentEditor from './moment-editor';

export default function NewMoment() {
  const { ports, time } = useServices();
  const [moment] = useState(() => {
    const currentMinute = floorInstant(time.now(), MINUTE_MS);
    return {
      ...DEFAULT_MOMENT,
      id: ports.device.randomId(),
      title: '',
      startedAt: isoInstant(currentMinute),
      targetAt: isoInstant(currentMinute + HOUR_MS),
    };
  });
  return <MomentEditor isNew initialMoment={moment} />;
}
