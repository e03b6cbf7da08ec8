import { PHOTO_ACCESS, photoAccess } from '@/dev/stand-ins/pictures';

import KnobSelect from './knob-select';

export default function PhotosSection() {
  return (
    <fieldset>
      <legend>Photos</legend>
      <KnobSelect label="Photo access" knob={photoAccess} choices={PHOTO_ACCESS} />
    </fieldset>
  );
}
