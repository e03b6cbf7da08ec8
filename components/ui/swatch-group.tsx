import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { chunks } from '@/domain/chunks';

import Icon from './icon';
import Touch from './touch';

export interface SwatchOption {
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
  readonly onChange: (value: string) => void;
}

/** Colour radio buttons in one row, or in two where the touch targets would not fit. */
export default function SwatchGroup({ label, options, value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {chunks(options, options.length / 2).map((half, index) => (
        <View key={index} style={styles.half}>
          {half.map((option) => (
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
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.lg + SIZE.line },
  half: { flexDirection: 'row', flexGrow: 1, justifyContent: 'space-around' },
  target: { padding: (SIZE.touch - SIZE.swatch) / 2 },
  swatch: {
    width: SIZE.swatch,
    height: SIZE.swatch,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.line,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
