import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import { MAX_BAR_TEXT_SCALE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

interface Props {
  readonly title: string;
  /** Icon buttons. */
  readonly children?: ReactNode;
}

export default function TabHeader({ title, children }: Props) {
  const { format } = useLanguage();
  const today = useToday();
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
          {format.date(today, 'heading')}
        </Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.lg },
  words: { flex: 1 },
});
