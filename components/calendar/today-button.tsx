import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';

export default function TodayButton({ onPress }: { readonly onPress: () => void }) {
  const { t } = useLanguage();
  return (
    <View style={styles.button}>
      <Button pill look="secondary" label={t('count.today')} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ button: { marginHorizontal: SPACE.sm } });
