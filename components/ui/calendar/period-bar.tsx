import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SIZE } from '@/constants/tokens';

type ArrowProps = Omit<ComponentProps<typeof IconButton>, 'icon'>;

interface Props {
  readonly title: string;
  /** The accessible name of the title's button. */
  readonly titleLabel: string;
  readonly isExpanded: boolean;
  readonly onTitlePress: () => void;
  readonly previous: ArrowProps;
  readonly next: ArrowProps;
}

/** The title of a month or year, which expands a picker, and arrows to the adjacent periods. */
export default function PeriodBar({
  title,
  titleLabel,
  isExpanded,
  onTitlePress,
  previous,
  next,
}: Props) {
  return (
    <View style={styles.bar}>
      <Touch
        aria-label={titleLabel}
        aria-expanded={isExpanded}
        onPress={onTitlePress}
        style={[styles.bar, styles.titleButton]}
      >
        <Text variant="label" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'menu-up' : 'menu-down'} />
      </Touch>
      <IconButton icon="chevron-left" {...previous} />
      <IconButton icon="chevron-right" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center' },
  titleButton: { flex: 1 },
  title: { flexShrink: 1 },
});
