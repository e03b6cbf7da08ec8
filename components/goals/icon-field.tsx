import { StyleSheet, View } from 'react-native';

import IconChoices from '@/components/ui/form/icon-choices';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';

const GOAL_ICONS = [
  'star-outline',
  'book-open-variant',
  'pencil-outline',
  'translate',
  'piano',
  'palette-outline',
  'run',
  'walk',
  'bike',
  'dumbbell',
  'meditation',
  'bed-outline',
  'water-outline',
  'food-apple-outline',
  'candy-off-outline',
  'smoking-off',
  'pill',
  'piggy-bank-outline',
] as const;

interface Props {
  readonly value: string;
  readonly onChange: (icon: string) => void;
}

export default function IconField({ value, onChange }: Props) {
  const { t } = useLanguage();
  return (
    <View style={styles.field}>
      <Text variant="caption" aria-hidden>
        {t('goals.icon')}
      </Text>
      <IconChoices
        label={t('goals.icon')}
        icons={GOAL_ICONS}
        value={value}
        labelOf={(icon) => t(`goals.icons.${icon}`)}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm, paddingVertical: SPACE.lg } });
