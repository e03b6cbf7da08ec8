import type { Knob } from '@/dev/stand-ins/knob';

interface Props<Value extends string> {
  readonly label: string;
  readonly knob: Knob<Value>;
  readonly choices: readonly Value[];
}

export default function KnobSelect<Value extends string>({ label, knob, choices }: Props<Value>) {
  return (
    <label>
      {label}{' '}
      <select
        aria-label={label}
        defaultValue={knob.get()}
        onChange={({ target }) => knob.set(target.value as Value)}
      >
        {choices.map((choice) => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
}
