import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Page from '@/components/ui/page/page';
import { ACCENTS, SIZE, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

const COVERS = [
  { icon: 'heart-outline', accentName: 'rose', rotate: '-9deg', translateY: SPACE.sm },
  { icon: 'airplane', accentName: 'teal', rotate: '0deg', translateY: -SPACE.xs },
  { icon: 'sprout-outline', accentName: 'moss', rotate: '9deg', translateY: SPACE.sm },
] as const;

/** Three timeline covers, fanned out. */
export default function PackIllustration() {
  const { colors, scheme } = useTheme();
  return (
    <View aria-hidden style={styles.covers}>
      {COVERS.map(({ icon, accentName, rotate, translateY }) => {
        const color = ACCENTS.find(({ name }) => name === accentName)?.[scheme];
        return (
          <Page
            key={icon}
            spine={color}
            style={[styles.cover, { transform: [{ translateY }, { rotate }] }]}
          >
            <Icon name={icon} size={SIZE.chip} color={color} />
            <View style={[styles.headingRule, { backgroundColor: color }]} />
            <View style={[styles.rule, { backgroundColor: colors.outline }]} />
            <View style={[styles.rule, { backgroundColor: colors.outline }]} />
          </Page>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  covers: { flexDirection: 'row', justifyContent: 'center', paddingVertical: SPACE.md },
  cover: { width: SIZE.emblem, alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.md },
  headingRule: { alignSelf: 'stretch', height: SIZE.headingRule },
  rule: { alignSelf: 'stretch', height: SIZE.line },
});
