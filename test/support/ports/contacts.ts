export function createTestContacts() {
  const contacts = {
    addressBook: [],
    requestAccess: async () => 'granted' as const,
    listContacts: async () => contacts.addressBook,
  };
  return contacts;
}
