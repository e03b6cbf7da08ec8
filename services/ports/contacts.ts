import type { DeviceContact } from '@/domain/import/device-contacts';

/** Read-only access to the device's address book. */
export interface Contacts {
  /** Shows the system's prompt if it is still undecided. On iOS the owner can share only some. */
  requestAccess(): Promise<'granted' | 'limited' | 'denied'>;
  /** Reads only names and dates. */
  listContacts(): Promise<readonly DeviceContact[]>;
}
