import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import Chip from '@/components/ui/form/chip';
import IconButton from '@/components/ui/icon-button';
import { SIZE, SPACE } from '@/constants/tokens';
import { ALL_CATEGORIES, UNCATEGORISED } from '@/domain/days/list';
import { useCategories } from '@/hooks/days/use-categories';
import { useDayFilter } from '@/hooks/days/use-day-filter';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { playCue } from '@/services/feedback';

import CategoryChips from './category-chips';

export default function CategoryFilter() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const services = useServices();
  const navigator = useNavigator();
  const categoryCount = useCategories().data?.length;
  const { filter, setFilter } = useDayFilter();
  const manageAction = {
    icon: 'tag-edit-outline',
    label: t('days.categories.manage'),
    onPress: () => navigator.navigate('Categories'),
  } as const;

  function selectFilter(nextFilter: string) {
    setFilter(nextFilter);
    playCue(services, 'tap');
  }

  const renderChip = (value: string, label: string) => (
    <Chip
      role="radio"
      label={label}
      selected={filter === value}
      onPress={() => selectFilter(value)}
    />
  );

  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
        <View role="radiogroup" aria-label={t('days.fields.category')} style={styles.chips}>
          {renderChip(ALL_CATEGORIES, t('days.categories.all'))}
          <CategoryChips selectedId={filter} onSelect={selectFilter} />
          {Boolean(categoryCount) && renderChip(UNCATEGORISED, t('days.categories.none'))}
        </View>
      </ScrollView>
      {categoryCount === 0 && !isNarrowLayout ? (
        <Button look="quiet" {...manageAction} />
      ) : (
        <>
          <View style={[styles.divider, { backgroundColor: colors.outline }]} />
          <IconButton tone="accent" {...manageAction} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.sm,
    marginBottom: SPACE.xs,
  },
  scroller: { flex: 1 },
  // Marks the edge at which the chips scroll out of view.
  divider: { width: SIZE.line, alignSelf: 'stretch', marginVertical: SPACE.xxs },
  chips: { flexDirection: 'row', gap: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
});
