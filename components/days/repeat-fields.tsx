import { StyleSheet } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import SwitchRow from '@/components/ui/form/switch-row';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { monthEnd } from '@/domain/calendar/iso-date';
import {
  isEndOfShortLunarMonth,
  LONG_LUNAR_MONTH,
  SHORT_LUNAR_MONTH,
} from '@/domain/days/edit-date';
import { buildAnchorFields, isCustomRepeat } from '@/domain/days/edit-repeat';
import { DEFAULT_REPEAT_OPTIONS, isLunarRepeat } from '@/domain/days/schedule';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedState } from '@/hooks/use-retained-state';
import { useToday } from '@/hooks/use-today';

import CustomRepeatFields from './custom-repeat-fields';
import { useScheduleField, type DayForm } from './day-form';
import RepeatPreview from './repeat-preview';
import YearField from './year-field';

const PRESETS = ['none', 'yearly', 'monthly'] as const;
const CHOICES = [...PRESETS, 'custom'] as const;

export default function RepeatFields({ form }: { readonly form: DayForm }) {
  const { t } = useLanguage();
  const today = useToday();
  const field = useScheduleField(form);
  const { schedule, updateSchedule } = field;
  const { date, repeat, isLunar } = schedule;
  const [isCustomChosen, setCustomChosen] = useRetainedState('isCustomRepeatChosen', false);
  const isCustom = isCustomRepeat(schedule) || (isCustomChosen && !isLunar && repeat !== 'none');
  const choice = isCustom ? 'custom' : repeat;

  function chooseRepeat(nextChoice: typeof choice) {
    setCustomChosen(nextChoice === 'custom');
    // Pressing the selected chip sets it too, so that an occasion does not replace it.
    if (nextChoice === choice) updateSchedule({ repeat });
    else if (nextChoice === 'custom')
      updateSchedule({ repeat: repeat === 'none' ? 'weekly' : repeat });
    else updateSchedule({ ...DEFAULT_REPEAT_OPTIONS, repeat: nextChoice });
  }

  return (
    <>
      <Ruled padded>
        <Text aria-hidden style={styles.label}>
          {t('days.fields.repeat')}
        </Text>
        <ChoiceChips
          label={t('days.fields.repeat')}
          choices={isLunar && !isCustom ? PRESETS : CHOICES}
          value={choice}
          labelOf={(option) => t(`days.repeat.${option}`)}
          onChange={chooseRepeat}
        />
      </Ruled>
      {isCustom && <CustomRepeatFields {...field} form={form} />}
      {choice === 'monthly' && !isLunar && date !== '' && date === monthEnd(date) && (
        <SwitchRow
          label={t('days.custom.lastDay')}
          value={schedule.repeatOn === 'lastDay'}
          onChange={(isOn) =>
            updateSchedule(buildAnchorFields(schedule, isOn ? 'lastDay' : 'date', today))
          }
        />
      )}
      {repeat === 'yearly' && schedule.occasion !== 'holiday' && <YearField {...field} />}
      {isLunarRepeat(schedule) && isEndOfShortLunarMonth(date) && (
        <SwitchRow
          label={t('days.lunar.useDay30')}
          hint={t('days.lunar.useDay30Hint')}
          value={schedule.lunarDay === LONG_LUNAR_MONTH}
          onChange={(isOn) =>
            updateSchedule({ lunarDay: isOn ? LONG_LUNAR_MONTH : SHORT_LUNAR_MONTH })
          }
        />
      )}
      {(isCustom || repeat === 'monthly') && <RepeatPreview schedule={schedule} />}
    </>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: SPACE.xs } });
