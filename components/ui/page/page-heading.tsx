import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly title: string;
  readonly caption?: string;
  readonly subtitle?: string;
  readonly belowTitle?: ReactNode;
  readonly variant?: 'headline' | 'heading';
  readonly color?: string;
  /** Stands at the top right, usually a `BigNumber`. */
  readonly children?: ReactNode;
}

/** A page's title over its coloured rule. */
export default function PageHeading({
  title,
  caption,
  subtitle,
  belowTitle,
  variant = 'headline',
  color,
  children,
}: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.heading, { borderBottomColor: color ?? colors.accent }]}>
      <View style={styles.words}>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        <Text variant={variant} role={variant === 'headline' ? 'heading' : undefined}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {belowTitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingBottom: SPACE.sm,
    borderBottomWidth: SIZE.headingRule,
  },
  words: { flex: 1 },
});
