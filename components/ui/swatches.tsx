import { StyleSheet, View } from 'react-native';

import { accentOf } from '@/constants/theme';
import { ACCENTS, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { chunks } from '@/domain/chunks';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

import Icon from './icon';
import Touch from './touch';

interface Props {
  readonly label: string;
  readonly value: string;
  readonly onChange: (color: string) => void;
}

/** The eight accents, in one row or, where that is too tight for a thumb, in two. */
export default function Swatches({ label, value, onChange }: Props) {
  const { t } = useLanguage();
  const { scheme } = useTheme();
  const chosen = accentOf(value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.all}>
      {chunks(ACCENTS, ACCENTS.length / 2).map((half, index) => (
        <View key={index} style={styles.half}>
          {half.map((accent) => (
            <Touch
              key={accent.name}
              role="radio"
              aria-label={t(`accents.${accent.name}`)}
              aria-checked={accent === chosen}
              onPress={() => onChange(accent.light)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: accent[scheme] }]}>
                {accent === chosen && (
                  <Icon name="check-bold" size={SIZE.smallIcon} tone="onAccent" />
                )}
              </View>
            </Touch>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The targets reach into the page's padding, which lets all eight fit on a common phone.
  all: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.lg + SIZE.line },
  half: { flexDirection: 'row', flexGrow: 1, justifyContent: 'space-around' },
  target: { padding: (SIZE.touch - SIZE.swatch) / 2 },
  swatch: {
    width: SIZE.swatch,
    height: SIZE.swatch,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
