import { useState, type PropsWithChildren } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SIZE } from '@/constants/tokens';
import { useLineHeight } from '@/hooks/use-line-height';
import { useTheme } from '@/hooks/use-theme';

/** Draws a rule under each line of the note text that it holds. */
export default function RuledPaper({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  // Android rounds each line of text up to whole pixels, so the rules do too.
  const lineHeight = Math.ceil(useLineHeight('note') * PixelRatio.get()) / PixelRatio.get();
  const [height, setHeight] = useState(0);
  const rule = { height: lineHeight, borderBottomColor: colors.rule };
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View style={styles.rules}>
        {Array.from({ length: Math.max(1, Math.round(height / lineHeight)) }, (_, line) => (
          <View key={line} style={[styles.rule, rule]} />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  rule: { borderBottomWidth: SIZE.line },
});
