import ChoiceChips from '@/components/ui/form/choice-chips';
import { useLanguage } from '@/hooks/use-language';

import { CALENDAR_MODES, type CalendarMode } from './calendar-props';

interface Props {
  readonly mode: CalendarMode;
  readonly onChange: (mode: CalendarMode) => void;
}

export default function ModeChips({ mode, onChange }: Props) {
  const { t } = useLanguage();
  return (
    <ChoiceChips
      label={t('calendar.mode')}
      choices={CALENDAR_MODES}
      value={mode}
      labelOf={(choice) => t(`calendar.modes.${choice}`)}
      onChange={onChange}
    />
  );
}
