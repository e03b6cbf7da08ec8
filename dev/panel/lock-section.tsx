import { PASSCODE_STATES, passcodeState } from '@/dev/stand-ins/device-lock';
import type { Workbench } from '@/dev/workbench';

import KnobSelect from './knob-select';

export default function LockSection({ services }: Workbench) {
  return (
    <fieldset>
      <legend>Device lock</legend>
      <KnobSelect label="Device passcode" knob={passcodeState} choices={PASSCODE_STATES} />
      <button onClick={services.lock.relock}>Relock the Archive</button>
    </fieldset>
  );
}
