import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/ui/icon-button';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly stepIndex: number;
  readonly stepCount: number;
  readonly onBack: () => void;
}

export default function StepHeader({ stepIndex, stepCount, onBack }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={styles.buttonSlot}>
        {stepIndex > 0 && (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('welcome.progress', { step: stepIndex + 1, total: stepCount })}
        style={styles.dots}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === stepIndex && styles.currentDot,
              { backgroundColor: index <= stepIndex ? colors.accent : colors.outline },
            ]}
          />
        ))}
      </View>
      <View style={styles.buttonSlot} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACE.sm },
  buttonSlot: { width: SIZE.touch, height: SIZE.touch },
  dots: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round },
  currentDot: { width: SPACE.xl },
});
