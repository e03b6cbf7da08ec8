import { useState } from 'react';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { floorInstant, isoInstant } from '@/domain/calendar/local-time';
import { BLANK_MOMENT } from '@/domain/records/blanks';
import { useServices } from '@/hooks/use-services';

import MomentEditor from './moment-editor';

export default function NewMoment() {
  const { ports, time } = useServices();
  const [moment] = useState(() => {
    const currentMinute = floorInstant(time.now(), MINUTE_MS);
    return {
      ...BLANK_MOMENT,
      id: ports.device.randomId(),
      title: '',
      startedAt: isoInstant(currentMinute),
      targetAt: isoInstant(currentMinute + HOUR_MS),
    };
  });
  return <MomentEditor isNew initialMoment={moment} />;
}
