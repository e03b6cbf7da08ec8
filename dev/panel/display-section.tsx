import { FONT_SCALES, systemFontScale } from '@/dev/stand-ins/font-scale';

import KnobSelect from './knob-select';

export default function DisplaySection() {
  return (
    <fieldset>
      <legend>Display</legend>
      <KnobSelect label="System text size" knob={systemFontScale} choices={FONT_SCALES} />
    </fieldset>
  );
}
