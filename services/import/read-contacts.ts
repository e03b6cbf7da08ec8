import { parseDeviceContacts } from '@/domain/import/device-contacts';
import type { Core } from '@/services/core';
import type { Task } from '@/services/task';

import type { ImportFile } from './read-file';

export function requestContactsAccess({ lock, ports }: Core) {
  return lock.duringSystemPrompt(() => ports.contacts.requestAccess());
}

export async function readContacts(
  { language, ports }: Core,
  access: 'granted' | 'limited',
  task: Task,
): Promise<ImportFile> {
  const contacts = await task.waitFor(ports.contacts.listContacts());
  return {
    name: language().t('importing.contacts.title'),
    source: null,
    zipEntries: [],
    *parse(context) {
      if (access === 'limited') yield { kind: 'notice', message: { code: 'contactsLimited' } };
      yield* parseDeviceContacts(contacts, context);
    },
  };
}
