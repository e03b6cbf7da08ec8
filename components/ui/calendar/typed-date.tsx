import { useState } from 'react';

import TextField from '@/components/ui/text-field';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { readWrittenDate } from '@/domain/calendar/written-date';
import { useLanguage } from '@/hooks/use-language';

const EXAMPLE: IsoDate = '1990-12-31';

interface Props {
  readonly value: IsoDate;
  /** Gets an empty string while the text is not a date, so that a form refuses to save it. */
  readonly onChange: (date: IsoDate) => void;
}

export default function TypedDate({ value, onChange }: Props) {
  const { t, format } = useLanguage();
  const [typed, setTyped] = useState({ text: '', date: value, before: value });
  const [finished, setFinished] = useState(false);
  // A date chosen in any other way replaces what was typed.
  const text = typed.date === value ? typed.text : '';

  function read(next: string) {
    const before = text ? typed.before : value;
    const date = next.trim() ? (readWrittenDate(next)?.[format.dateOrder()] ?? '') : before;
    setTyped({ text: next, date, before });
    setFinished(false);
    onChange(date);
  }

  return (
    <TextField
      label={t('picker.typeDate')}
      placeholder={t('picker.example', { date: format.date(EXAMPLE, 'numeric') })}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      returnKeyType="done"
      value={text}
      error={finished && text && !value ? 'typedDate' : undefined}
      onChange={read}
      onSubmitEditing={() => setFinished(true)}
    />
  );
}
