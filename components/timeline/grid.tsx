import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  readonly columnCount: number;
  readonly gap: number;
  readonly children: ReactNode;
}

/** Lays children out in equal columns. */
export default function Grid({ columnCount, gap, children }: Props) {
  // Rounded down, so that floating-point error cannot wrap the last column.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ width, padding: gap / 2 }}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
