import { StyleSheet } from 'react-native';

import Wrap from '@/components/ui/wrap';

import Chip from './chip';

interface Props<Value> {
  /** Names the group for a screen reader. */
  readonly label: string;
  readonly choices: readonly Value[];
  readonly value: Value;
  readonly labelOf: (choice: Value) => string;
  readonly onChange: (choice: Value) => void;
}

export default function ChoiceChips<Value>({
  label,
  choices,
  value,
  labelOf,
  onChange,
}: Props<Value>) {
  return (
    <Wrap role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map((choice) => (
        <Chip
          key={String(choice)}
          role="radio"
          label={labelOf(choice)}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
