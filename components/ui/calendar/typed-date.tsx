import { useState } from 'react';

import TextField from '@/components/ui/form/text-field';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { parseTypedDate } from '@/domain/calendar/typed-date';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

export interface YearlessProps {
  readonly isYearless?: boolean;
  /** Called after `onChange`. Without it, a date that has no year does not parse. */
  readonly onYearlessChange?: (isYearless: boolean) => void;
}

interface Props extends YearlessProps {
  readonly label: string;
  readonly value: IsoDate;
  /** The failed schema rule, if any. */
  readonly error?: string;
  /** Receives an empty string while the text does not parse, so that a form refuses to save. */
  readonly onChange: (date: IsoDate) => void;
  /** Called by the return key when `value` is a date. */
  readonly onSubmit: (date: IsoDate) => void;
}

export default function TypedDate({
  label,
  value,
  error,
  isYearless = false,
  onChange,
  onYearlessChange,
  onSubmit,
}: Props) {
  const { t, format } = useLanguage();
  const today = useToday();
  const current = { date: value, isYearless };
  const [input, setInput] = useState({ text: '', parsedDate: value, initial: current });
  const [isSubmitted, setSubmitted] = useState(false);
  const { order, example } = format.getDateInputFormat();
  // A date from another control clears the typed text.
  const text = input.parsedDate === value ? input.text : '';
  const isInvalid = isSubmitted && text !== '' && !value;

  function parseInput(nextText: string) {
    const initial = text ? input.initial : current;
    const typed = parseTypedDate(nextText, order, today);
    const accepted = typed?.isYearless && !onYearlessChange ? null : typed;
    const next = nextText.trim() ? (accepted ?? { ...initial, date: '' }) : initial;
    setInput({ text: nextText, parsedDate: next.date, initial });
    setSubmitted(false);
    onChange(next.date);
    onYearlessChange?.(next.isYearless);
  }

  function submitInput() {
    setSubmitted(true);
    if (value) onSubmit(value);
  }

  return (
    <TextField
      label={label}
      placeholder={t('picker.example', { date: example })}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      returnKeyType="done"
      value={text}
      error={isInvalid ? 'typedDate' : error}
      onChange={parseInput}
      onSubmitEditing={submitInput}
    />
  );
}
