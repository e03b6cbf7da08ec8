import { CONTACTS_ACCESS, contactsAccess } from '@/dev/stand-ins/contacts';

import KnobSelect from './knob-select';

export default function ContactsSection() {
  return (
    <fieldset>
      <legend>Address book</legend>
      <KnobSelect label="Contacts access" knob={contactsAccess} choices={CONTACTS_ACCESS} />
    </fieldset>
  );
}
