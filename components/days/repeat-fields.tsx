import ChoiceChips from '@/components/ui/form/choice-chips';
import SwitchRow from '@/components/ui/form/switch-row';
import Row from '@/components/ui/list/row';
import {
  isEndOfShortLunarMonth,
  LONG_LUNAR_MONTH,
  SHORT_LUNAR_MONTH,
} from '@/domain/days/edit-date';
import { useLanguage } from '@/hooks/use-language';

import { useDateValues, type DayForm } from './day-form';

export default function RepeatFields({ form }: { readonly form: DayForm }) {
  const { t } = useLanguage();
  const { values, updateValues } = useDateValues(form);
  const isLunarRepeat = values.isLunar && values.repeat !== 'none';
  return (
    <>
      <Row label={t('days.fields.repeat')}>
        <ChoiceChips
          label={t('days.fields.repeat')}
          choices={['none', 'yearly', 'monthly'] as const}
          value={values.repeat}
          labelOf={(repeat) => t(`days.repeat.${repeat}`)}
          // Only a yearly Day can omit its year.
          onChange={(repeat) =>
            updateValues({ repeat, yearKnown: values.yearKnown || repeat !== 'yearly' })
          }
        />
      </Row>
      {values.repeat === 'yearly' && (
        <SwitchRow
          label={t('days.fields.yearKnown')}
          hint={t('days.fields.yearKnownHint')}
          value={values.yearKnown}
          onChange={(yearKnown) => updateValues({ yearKnown })}
        />
      )}
      {isLunarRepeat && isEndOfShortLunarMonth(values.date) && (
        <SwitchRow
          label={t('days.lunar.useDay30')}
          hint={t('days.lunar.useDay30Hint')}
          value={values.lunarDay === LONG_LUNAR_MONTH}
          onChange={(isOn) =>
            updateValues({ lunarDay: isOn ? LONG_LUNAR_MONTH : SHORT_LUNAR_MONTH })
          }
        />
      )}
    </>
  );
}
