import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import { KIND_ICONS } from '@/components/ui/kind-icons';
import BigNumber from '@/components/ui/page/big-number';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { ACCENTS, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTextScale } from '@/hooks/use-text-scale';
import { useTheme } from '@/hooks/use-theme';

const MAX_TEXT_SCALE_WITH_NUMBER = 1.3;
const [TEAL, INDIGO, , ROSE, , , MOSS] = ACCENTS;

const FEATURES = [
  { name: 'days', icon: KIND_ICONS.day, accent: TEAL, exampleValue: '24', rotate: '-1.5deg' },
  { name: 'moments', icon: KIND_ICONS.moment, accent: INDIGO, exampleValue: '59', rotate: '1deg' },
  {
    name: 'timeline',
    icon: KIND_ICONS.entry,
    accent: ROSE,
    exampleValue: '365',
    rotate: '-1deg',
  },
  {
    name: 'goals',
    icon: KIND_ICONS.goal,
    accent: MOSS,
    exampleValue: '12',
    rotate: '1.5deg',
  },
] as const;

/** One example page for each of the four tabs. */
export default function IntroStep() {
  const { t } = useLanguage();
  const { scheme } = useTheme();
  const hasSpaceForNumber = useTextScale() <= MAX_TEXT_SCALE_WITH_NUMBER;
  return FEATURES.map(({ name, icon, accent, exampleValue, rotate }) => (
    <Page
      key={name}
      accessible
      role="group"
      aria-label={`${t(`screens.${name}`)}, ${t(`welcome.features.${name}.summary`)}`}
      spine={accent[scheme]}
      style={[styles.page, { transform: [{ rotate }] }]}
    >
      <Icon name={icon} color={accent[scheme]} />
      <View style={styles.description}>
        <Text variant="heading">{t(`screens.${name}`)}</Text>
        <Text variant="small" tone="muted">
          {t(`welcome.features.${name}.summary`)}
        </Text>
      </View>
      {hasSpaceForNumber && (
        <BigNumber
          value={exampleValue}
          caption={t(`welcome.features.${name}.caption`)}
          color={accent[scheme]}
        />
      )}
    </Page>
  ));
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  description: { flex: 1 },
});
