import { useState } from 'react';

import DateField from '@/components/ui/calendar/date-field';
import ChoiceChips from '@/components/ui/form/choice-chips';
import Section from '@/components/ui/list/section';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import { shiftDate } from '@/domain/calendar/shift';
import { useLanguage } from '@/hooks/use-language';

import CalculationResult from './calculation-result';
import OffsetFields, { type OffsetInput } from './offset-fields';

const MODES = ['between', 'shift'] as const;

export default function DateCalculator() {
  const { t } = useLanguage();
  const [mode, setMode] = useState<(typeof MODES)[number]>('between');
  const [start, setStart] = useState('');
  const [end, setEnd] = useState('');
  const [offset, setOffset] = useState<OffsetInput>({ dayCountText: '', direction: 'after' });

  const shiftResult = start ? shiftDate(start, offset.dayCountText, offset.direction) : undefined;
  const shiftedDate = shiftResult?.status === 'date' ? shiftResult.date : undefined;
  const resultDate = mode === 'between' ? end : shiftedDate;

  return (
    <ScrollScreen hasTextFields title={t('screens.calculator')}>
      <ChoiceChips
        label={t('calculator.mode')}
        choices={MODES}
        value={mode}
        labelOf={(choice) => t(`calculator.${choice}`)}
        onChange={setMode}
      />
      <Section>
        <DateField
          showLunar
          closesOnPick
          label={t('calculator.start')}
          placeholder={t('calculator.pickStart')}
          value={start}
          onChange={setStart}
        />
        {mode === 'between' ? (
          <DateField
            showLunar
            closesOnPick
            label={t('calculator.end')}
            placeholder={t('calculator.pickEnd')}
            value={end}
            onChange={setEnd}
          />
        ) : (
          <OffsetFields value={offset} shiftResult={shiftResult} onChange={setOffset} />
        )}
      </Section>
      {start && resultDate ? (
        <CalculationResult
          start={start}
          end={resultDate}
          caption={t(mode === 'between' ? 'calculator.end' : 'calculator.result')}
        />
      ) : null}
    </ScrollScreen>
  );
}
