import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTextScale } from '@/hooks/use-text-scale';
import { useTheme } from '@/hooks/use-theme';

interface Props<Option> {
  readonly label: string;
  readonly options: readonly Option[];
  /** At the default text size. Larger text gets fewer. */
  readonly columns: number;
  readonly selected: Option | undefined;
  readonly labelOf: (option: Option) => string;
  /** A smaller second line. */
  readonly noteOf?: (option: Option) => string;
  readonly onPick: (option: Option) => void;
}

/** Years, months or days to choose from. */
export default function OptionGrid<Option>({
  label,
  options,
  columns,
  selected,
  labelOf,
  noteOf,
  onPick,
}: Props<Option>) {
  const { colors } = useTheme();
  const columnCount = Math.max(1, Math.floor(columns / Math.max(1, useTextScale())));
  // Rounded down, so that floating-point error never wraps the last column.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option === selected;
        return (
          <Touch
            key={labelOf(option)}
            role="radio"
            aria-label={labelOf(option)}
            aria-checked={isSelected}
            onPress={() => onPick(option)}
            style={[
              styles.option,
              { width, backgroundColor: isSelected ? colors.accent : colors.clear },
            ]}
          >
            <Text centered variant="label" tone={isSelected ? 'onAccent' : 'ink'}>
              {labelOf(option)}
            </Text>
            {noteOf && (
              <Text variant="tiny" tone={isSelected ? 'onAccent' : 'muted'}>
                {noteOf(option)}
              </Text>
            )}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACE.xs },
  option: {
    minHeight: SIZE.touch,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
