import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface Props<Option> {
  readonly label: string;
  readonly options: readonly Option[];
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
  const minWidth = `${Math.floor(1000 / columns) / 10}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const chosen = option === selected;
        return (
          <Touch
            key={labelOf(option)}
            role="radio"
            aria-label={labelOf(option)}
            aria-checked={chosen}
            onPress={() => onPick(option)}
            style={[
              styles.option,
              { minWidth, backgroundColor: chosen ? colors.accent : colors.clear },
            ]}
          >
            <Text variant="label" tone={chosen ? 'onAccent' : 'ink'}>
              {labelOf(option)}
            </Text>
            {noteOf && (
              <Text variant="tiny" tone={chosen ? 'onAccent' : 'muted'}>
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
    padding: SPACE.xs,
    borderRadius: RADIUS.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
