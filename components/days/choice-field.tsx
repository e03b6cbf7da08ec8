import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import DisclosureRow from '@/components/ui/form/disclosure-row';
import { SPACE } from '@/constants/tokens';

interface Props<Value> {
  readonly label: string;
  readonly choices: readonly Value[];
  readonly value: Value;
  readonly labelOf: (choice: Value) => string;
  readonly onChange: (choice: Value) => void;
}

/** A row that expands into its choices, and collapses when one is picked. */
export default function ChoiceField<Value>({ onChange, ...chips }: Props<Value>) {
  const [isExpanded, setExpanded] = useState(false);

  function pickChoice(choice: Value) {
    onChange(choice);
    setExpanded(false);
  }

  return (
    <>
      <DisclosureRow
        label={chips.label}
        value={chips.labelOf(chips.value)}
        isExpanded={isExpanded}
        onChange={setExpanded}
      />
      {isExpanded && (
        <View style={styles.chips}>
          <ChoiceChips {...chips} onChange={pickChoice} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: SPACE.sm } });
