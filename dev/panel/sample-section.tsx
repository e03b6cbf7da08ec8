import { useState } from 'react';

import { SAMPLE_SIZES, type SampleSize } from '@/dev/sample/sizes';
import { DATABASE_CONDITIONS } from '@/dev/stand-ins/database';
import type { Workbench } from '@/dev/workbench';

import KnobSelect from './knob-select';

export default function SampleSection({ ports, loadSample }: Workbench) {
  const [status, setStatus] = useState('');

  function load(size: SampleSize) {
    setStatus(`Loading ${size}…`);
    loadSample(size).then(
      () => setStatus(`Loaded ${size}`),
      (error: unknown) => setStatus(String(error)),
    );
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
      <output>{status}</output>
    </fieldset>
  );
}
