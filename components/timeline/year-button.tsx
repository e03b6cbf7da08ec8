import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly year: number;
  readonly onPress: () => void;
}

export default function YearButton({ year, onPress }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  return (
    <Touch aria-label={t('timeline.yearButton', { year })} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.accent }]}>
        <Text variant="smallLabel" tone="onAccent">
          {year}
        </Text>
        <Icon name="menu-down" size={SIZE.smallIcon} tone="onAccent" />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', minHeight: SIZE.touch, paddingVertical: SPACE.xs },
  pill: {
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.round,
  },
});
