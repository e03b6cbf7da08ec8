import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

// Most reads end sooner, and a spinner that flashes looks slower than none.
const SPINNER_AFTER_MS = 300;

export default function Loading() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const { clock } = useServices().ports;
  const [slow, setSlow] = useState(false);
  useEffect(() => clock.after(SPINNER_AFTER_MS, () => setSlow(true)), [clock]);
  return (
    <View style={styles.loading}>
      {slow && (
        // React Native maps `aria-label` for View and Text, but not for ActivityIndicator.
        <ActivityIndicator
          size="large"
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.accent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
});
