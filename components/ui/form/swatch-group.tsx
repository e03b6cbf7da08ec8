import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { chunks } from '@/domain/chunks';
import { useColumnWidth } from '@/hooks/navigation/use-split-pane';

const TARGET_PADDING = (SIZE.touch - SIZE.swatch) / 2;
/** A page's side margins and its spine. */
const PAGE_INSETS = 2 * SPACE.lg + SIZE.spine;

interface SwatchOption {
  readonly value: string;
  readonly label: string;
  readonly color: string;
  readonly checkColor: string;
  /** For a `color` that is close to the page's. */
  readonly borderColor?: string;
}

interface Props {
  readonly label: string;
  readonly options: readonly SwatchOption[];
  readonly value: string;
  /** A dialog is too narrow for a single row. */
  readonly isInDialog?: boolean;
  readonly onChange: (value: string) => void;
}

/** Moves a swatch within its target toward the row's centre, away from the page's edges. */
function getInwardOffset(index: number, swatchCount: number): number {
  return TARGET_PADDING * (1 - (2 * index) / (swatchCount - 1));
}

/** Colour radio buttons in one row, or in two where the touch targets would not fit. */
export default function SwatchGroup({ label, options, value, isInDialog, onChange }: Props) {
  const pageWidth = useColumnWidth() - PAGE_INSETS;
  const isSingleRow = !isInDialog && pageWidth >= options.length * SIZE.touch;
  const rows = isSingleRow ? [options] : chunks(options, options.length / 2);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((option, index) => (
            <Touch
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View
                style={[
                  styles.swatch,
                  isSingleRow && { left: getInwardOffset(index, row.length) },
                  {
                    backgroundColor: option.color,
                    borderColor: option.borderColor ?? option.color,
                  },
                ]}
              >
                {option.value === value && (
                  <Icon name="check-bold" size={SIZE.smallIcon} color={option.checkColor} />
                )}
              </View>
            </Touch>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The targets extend into the page's padding, so that eight fit on a common phone.
  group: { marginHorizontal: -SPACE.lg },
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  target: { padding: TARGET_PADDING },
  swatch: {
    width: SIZE.swatch,
    height: SIZE.swatch,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.line,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
