import { StyleSheet, View } from 'react-native';

import SizedBackdrop from '@/components/backdrop/sized-backdrop';
import { accentOf } from '@/constants/theme';
import { PALETTES, RADIUS, SIZE, SPACE, type Scheme } from '@/constants/tokens';
import { useSetting } from '@/hooks/use-setting';

const TITLE_WIDTHS = ['50%', '35%', '55%', '40%'] as const;

interface Props {
  readonly scheme: Scheme;
  readonly width: number;
  readonly height: number;
}

/** A schematic Days list in `scheme`, whatever the current theme is. */
export default function SchemeThumbnail({ scheme, width, height }: Props) {
  const { ink, muted, page } = PALETTES[scheme];
  const accentColor = accentOf(useSetting('accent'))[scheme];
  return (
    <View style={[styles.screen, { width, height }]}>
      <SizedBackdrop background="dawn" scheme={scheme} width={width} height={height} />
      <View style={[styles.heading, { backgroundColor: ink }]} />
      {TITLE_WIDTHS.map((titleWidth) => (
        <View
          key={titleWidth}
          style={[styles.card, { backgroundColor: page, borderLeftColor: accentColor }]}
        >
          <View style={[styles.title, { width: titleWidth, backgroundColor: muted }]} />
          <View style={[styles.count, { backgroundColor: accentColor }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: SPACE.xs + SPACE.xxs, padding: SPACE.sm + SPACE.xxs },
  heading: {
    width: '40%',
    height: SPACE.sm,
    marginTop: SPACE.md,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  card: {
    height: '14%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
    borderLeftWidth: SIZE.headingRule,
    borderRadius: RADIUS.page / 2,
  },
  title: { height: SPACE.xs, borderRadius: RADIUS.round },
  count: { width: SPACE.md, height: SPACE.md, borderRadius: RADIUS.page / 2 },
});
