import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/ui/icon';
import Ruled from '@/components/ui/page/ruled';
import Text, { type Tone } from '@/components/ui/text';
import Touch, { type TouchProps } from '@/components/ui/touch';
import { MAX_TEXT_SCALE_WITH_ICON, SIZE, SPACE } from '@/constants/tokens';
import { useTextScale } from '@/hooks/use-text-scale';

export interface RowProps extends Pick<
  TouchProps,
  'role' | 'disabled' | 'aria-checked' | 'aria-expanded'
> {
  readonly label: string;
  readonly icon?: IconName;
  readonly iconColor?: string;
  /** A second, smaller line under the label. */
  readonly hint?: string;
  readonly value?: string;
  readonly tone?: Tone;
  readonly onPress?: () => void;
  /** Stands at the right, after the value. */
  readonly end?: ReactNode;
  /** Controls beside the label, which drop under it when there is no room. */
  readonly children?: ReactNode;
}

/** A ruled line with a label at the left and a value or control at the right. */
export default function Row({
  label,
  icon,
  iconColor,
  hint,
  value,
  tone,
  onPress,
  end,
  children,
  ...rest
}: RowProps) {
  const hasSpaceForIcon = useTextScale() <= MAX_TEXT_SCALE_WITH_ICON;
  const content = (
    <>
      {icon && hasSpaceForIcon && <Icon name={icon} tone={tone ?? 'muted'} color={iconColor} />}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text tone={tone}>{label}</Text>
          {hint ? (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text tone="muted" style={styles.words}>
            {value}
          </Text>
        ) : null}
        {children}
      </View>
      {end}
    </>
  );
  const sentence = [label, value, hint].filter(Boolean).join(', ');
  const plainText = !end && !children;
  return (
    <Ruled>
      {onPress ? (
        <Touch {...rest} aria-label={sentence} onPress={() => onPress()} style={styles.row}>
          {content}
        </Touch>
      ) : (
        <View
          {...(plainText && { accessible: true, role: 'group', 'aria-label': sentence })}
          style={styles.row}
        >
          {content}
        </View>
      )}
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  words: { flexShrink: 1, paddingVertical: SPACE.xs },
});
