import { useState } from 'react';

import { CLOUD_CONDITIONS } from '@/dev/cloud/memory-driver';
import { editOnSecondDevice, SECOND_DEVICE_EDITS } from '@/dev/cloud/second-device';
import { CONNECTION_TYPES } from '@/dev/stand-ins/network';
import { CLOUD_ACCOUNTS } from '@/dev/stand-ins/sync-store';
import type { Workbench } from '@/dev/workbench';

import KnobSelect from './knob-select';

export default function CloudSection({ ports, services }: Workbench) {
  const { network, syncStore } = ports;
  const [message, setMessage] = useState('');

  async function runAndSync(label: string, action: () => Promise<void>) {
    setMessage(`${label}…`);
    try {
      await action();
      await services.sync.syncNow();
      setMessage(`${label}: done`);
    } catch (error) {
      setMessage(String(error));
    }
  }

  const wipeCloud = async () => (await syncStore.getCloud()).removeAllBlobs();

  return (
    <fieldset onChange={() => services.sync.syncNow()}>
      <legend>Cloud</legend>
      <KnobSelect label="Cloud condition" knob={syncStore.condition} choices={CLOUD_CONDITIONS} />
      <KnobSelect label="Cloud account" knob={syncStore.account} choices={CLOUD_ACCOUNTS} />
      <KnobSelect label="Connection" knob={network.connectionType} choices={CONNECTION_TYPES} />
      <button onClick={() => runAndSync('Wipe cloud', wipeCloud)}>Wipe cloud</button>
      {Object.entries(SECOND_DEVICE_EDITS).map(([label, edit]) => (
        <button
          key={label}
          onClick={() =>
            runAndSync(label, () =>
              editOnSecondDevice({ ...ports, syncStore: syncStore.createOnlineStore() }, edit),
            )
          }
        >
          Tablet: {label}
        </button>
      ))}
      <output>{message}</output>
    </fieldset>
  );
}
