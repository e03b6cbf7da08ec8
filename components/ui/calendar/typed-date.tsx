import { useState } from 'react';

import TextField from '@/components/ui/form/text-field';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { readWrittenDate } from '@/domain/calendar/written-date';
import { useLanguage } from '@/hooks/use-language';

const EXAMPLE_DATE: IsoDate = '1990-12-31';

interface Props {
  readonly label: string;
  readonly value: IsoDate;
  /** The failed schema rule, if any. */
  readonly error?: string;
  /** Receives an empty string while the text does not parse, so that a form refuses to save. */
  readonly onChange: (date: IsoDate) => void;
  /** Called by the return key when `value` is a date. */
  readonly onSubmit: (date: IsoDate) => void;
}

export default function TypedDate({ label, value, error, onChange, onSubmit }: Props) {
  const { t, format } = useLanguage();
  const [input, setInput] = useState({ text: '', parsedDate: value, initialDate: value });
  const [isSubmitted, setSubmitted] = useState(false);
  // A date from another control clears the typed text.
  const text = input.parsedDate === value ? input.text : '';
  const isInvalid = isSubmitted && text !== '' && !value;

  function parseInput(nextText: string) {
    const initialDate = text ? input.initialDate : value;
    const parsedDate = nextText.trim()
      ? (readWrittenDate(nextText)?.[format.dateOrder()] ?? '')
      : initialDate;
    setInput({ text: nextText, parsedDate, initialDate });
    setSubmitted(false);
    onChange(parsedDate);
  }

  function submitInput() {
    setSubmitted(true);
    if (value) onSubmit(value);
  }

  return (
    <TextField
      label={label}
      placeholder={t('picker.example', { date: format.date(EXAMPLE_DATE, 'numeric') })}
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
