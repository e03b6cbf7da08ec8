import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import IconChoices from '@/components/ui/form/icon-choices';
import IconButton from '@/components/ui/icon-button';
import { RADIUS, SIZE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

const GOAL_ICONS = [
  'star-outline',
  'dumbbell',
  'meditation',
  'book-open-variant',
  'water-outline',
  'run',
  'walk',
  'bike',
  'pencil-outline',
  'translate',
  'piano',
  'palette-outline',
  'bed-outline',
  'food-apple-outline',
  'candy-off-outline',
  'smoking-off',
  'pill',
  'piggy-bank-outline',
] as const;

const COLLAPSED_COUNT = 5;

interface Props {
  readonly value: string;
  readonly onChange: (icon: string) => void;
}

/** The first icons, with `initialIcon` in the last place if it is a later one. */
function listCollapsedIcons(initialIcon: string) {
  const laterIcon = GOAL_ICONS.slice(COLLAPSED_COUNT).find((icon) => icon === initialIcon);
  if (!laterIcon) return GOAL_ICONS.slice(0, COLLAPSED_COUNT);
  return [...GOAL_ICONS.slice(0, COLLAPSED_COUNT - 1), laterIcon];
}

/** One row of icons, and a button that reveals the rest. */
export default function IconField({ value, onChange }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const [initialIcon] = useState(value);
  const [isExpanded, setExpanded] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.choices}>
        <IconChoices
          label={t('goals.icon')}
          icons={isExpanded ? GOAL_ICONS : listCollapsedIcons(initialIcon)}
          rowCount={isExpanded ? undefined : 1}
          value={value}
          labelOf={(icon) => t(`goals.icons.${icon}`)}
          onChange={onChange}
        />
      </View>
      {!isExpanded && (
        <View style={styles.more}>
          <View style={[styles.moreButton, { backgroundColor: colors.wash }]}>
            <IconButton
              icon="dots-horizontal"
              label={t('goals.moreIcons')}
              onPress={() => setExpanded(true)}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row' },
  // Each part grows by its number of gaps, which spaces the button like another icon.
  choices: { flexGrow: COLLAPSED_COUNT - 1, flexBasis: COLLAPSED_COUNT * SIZE.touch },
  more: { flexGrow: 1, flexBasis: SIZE.touch, alignItems: 'flex-end' },
  moreButton: { borderRadius: RADIUS.round },
});
