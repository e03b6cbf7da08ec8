import { useState } from 'react';

import { SAMPLE_SIZES, type SampleSize } from '@/dev/sample/sizes';
import { DATABASE_CONDITIONS } from '@/dev/stand-ins/database';
import type { Workbench } from '@/dev/workbench';
import { takeSnapshot } from '@/services/recovery/snapshot';

import KnobSelect from './knob-select';

export default function SampleSection({ services, ports, loadSample }: Workbench) {
  const [status, setStatus] = useState('');

  function load(size: SampleSize) {
    setStatus(`Loading ${size}…`);
    loadSample(size).then(
      () => setStatus(`Loaded ${size}`),
      (error: unknown) => setStatus(String(error)),
    );
  }

  function saveSnapshot() {
    takeSnapshot(services).then(
      () => setStatus('Snapshot taken'),
      (error: unknown) => setStatus(String(error)),
    );
  }

  function damageDatabase() {
    ports.database.condition.set('damaged');
    services.library.verify().catch(() => setStatus('Database damaged'));
  }

  return (
    <fieldset>
      <legend>Data</legend>
      {(Object.keys(SAMPLE_SIZES) as SampleSize[]).map((size) => (
        <button key={size} onClick={() => load(size)}>
          Load {size}
        </button>
      ))}
      <KnobSelect label="Database" knob={ports.database.condition} choices={DATABASE_CONDITIONS} />
      <button onClick={saveSnapshot}>Take snapshot</button>
      <button onClick={damageDatabase}>Show recovery</button>
      <output>{status}</output>
    </fieldset>
  );
}
