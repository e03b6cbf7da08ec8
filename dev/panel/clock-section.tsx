import { useState } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Workbench } from '@/dev/workbench';

const STEPS = {
  '+1 minute': MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+30 days': 30 * DAY_MS,
  '−1 day': -DAY_MS,
};

export default function ClockSection({ ports: { clock } }: Workbench) {
  const [now, setNow] = useState(clock.now);

  function moveTo(instant: number) {
    clock.moveTo(instant);
    setNow(instant);
  }

  return (
    <fieldset>
      <legend>Clock</legend>
      {Object.entries(STEPS).map(([label, step]) => (
        <button key={label} onClick={() => moveTo(clock.now() + step)}>
          {label}
        </button>
      ))}
      <button onClick={() => moveTo(Date.now())}>Real time</button>
      <output>{new Date(now).toLocaleString()}</output>
    </fieldset>
  );
}
