import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly label: string;
  readonly width: number;
  readonly height: number;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  /** The thumbnail, which is clipped to `width` × `height`. */
  readonly children: ReactNode;
}

/** A radio button shown as a picture over its label. */
export default function ThumbnailRadio({
  label,
  width,
  height,
  isSelected,
  onPress,
  children,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touch
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.radio, { width }]}
    >
      <View style={[styles.thumbnail, { height }]}>
        {children}
        <View
          style={[
            styles.frame,
            isSelected && styles.selectedFrame,
            { borderColor: isSelected ? colors.accent : colors.outline },
          ]}
        />
        {isSelected && (
          <View style={[styles.badge, { backgroundColor: colors.accent }]}>
            <Icon name="check-bold" size={SIZE.smallIcon} tone="onAccent" />
          </View>
        )}
      </View>
      <Text variant="smallLabel" centered maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  radio: { gap: SPACE.xs },
  thumbnail: { borderRadius: RADIUS.dialog, overflow: 'hidden', boxShadow: SHADOW.page },
  frame: { position: 'absolute', inset: 0, borderRadius: RADIUS.dialog, borderWidth: SIZE.line },
  selectedFrame: { borderWidth: SIZE.headingRule + SIZE.line },
  badge: {
    position: 'absolute',
    right: SPACE.sm,
    bottom: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
  },
});
