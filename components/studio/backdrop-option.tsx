import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

const RING_INSET = SIZE.headingRule + SPACE.xxs;
export const THUMBNAIL_SIZE = SIZE.touch - 2 * RING_INSET;

interface Props {
  readonly label: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

/** A swatch-sized thumbnail, ringed when selected. */
export default function BackdropOption({ label, isSelected, onPress, children }: Props) {
  const { colors } = useTheme();
  return (
    <Touch
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.ring, { borderColor: isSelected ? colors.accent : colors.clear }]}
    >
      <View style={[styles.thumbnail, { borderColor: colors.outline }]}>{children}</View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: SPACE.xxs,
    borderWidth: SIZE.headingRule,
    borderRadius: RADIUS.page + RING_INSET,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.page,
    borderWidth: SIZE.line,
    overflow: 'hidden',
  },
});
