import { StyleSheet, View } from 'react-native';

import Wrap from '@/components/ui/wrap';
import { SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import BigNumber from './big-number';

interface Props {
  readonly figures: readonly { readonly value: string; readonly caption: string }[];
}

/** A few small numbers side by side, such as years, months and days. */
export default function Figures({ figures }: Props) {
  const { colors } = useTheme();
  return (
    <Wrap style={styles.figures}>
      {figures.map(({ value, caption }) => (
        <View
          key={caption}
          accessible
          role="group"
          aria-label={`${value} ${caption}`}
          style={styles.figure}
        >
          <BigNumber
            variant="heading"
            centered
            color={colors.ink}
            value={value}
            caption={caption}
          />
        </View>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  figures: { paddingVertical: SPACE.md },
  figure: { flexGrow: 1, minWidth: '30%' },
});
