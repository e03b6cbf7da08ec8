import { seed } from '@/dev/sample/seed';
import { createServices } from '@/services';

import { createTestPorts } from './ports';
import { makeScratchFolder } from './scratch';

let phones = 0;

async function launch(ports: ReturnType<typeof createTestPorts>) {
  const services = createServices(ports);
  await services.open();
  return {
    ...services,
    ports,
    seed: (records, pictures?) => seed(services, records, pictures),
    /** Kills the app and starts it again on the same storage. */
    relaunch() {
      ports.database.kill();
      return launch(ports);
    },
  };
}

/** The app's services on a fresh device, with real SQLite and real files. No duty is started. */
export function createPhone({
  now = '2027-01-07T12:00:00Z',
  zone = 'UTC',
  name = `phone-${phones++}`,
  ports = {},
} = {}) {
  return launch(createTestPorts({ folder: makeScratchFolder(), now, zone, name }, ports));
}

export async function createSeededPhone(records, options = {}) {
  const phone = await createPhone(options);
  await phone.seed(records);
  return phone;
}
