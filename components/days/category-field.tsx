import { useState } from 'react';
import { StyleSheet } from 'react-native';

import CategoryDialog from '@/components/ui/dialog/category-dialog';
import Chip from '@/components/ui/form/chip';
import DisclosureRow from '@/components/ui/form/disclosure-row';
import Wrap from '@/components/ui/wrap';
import { SPACE } from '@/constants/tokens';
import { useCategory } from '@/hooks/days/use-categories';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedState } from '@/hooks/use-retained-state';

import CategoryChips from './category-chips';

interface Props {
  readonly value: string | null;
  readonly onChange: (categoryId: string | null) => void;
}

export default function CategoryField({ value, onChange }: Props) {
  const { t } = useLanguage();
  const { name } = useCategory(value);
  const [isExpanded, setExpanded] = useState(false);
  const [isDialogOpen, setDialogOpen] = useRetainedState('isCategoryDialogOpen', false);

  function selectCategory(categoryId: string | null) {
    onChange(categoryId);
    setExpanded(false);
  }

  return (
    <>
      <DisclosureRow
        label={t('days.fields.category')}
        value={name ?? t('days.categories.none')}
        isExpanded={isExpanded}
        onChange={setExpanded}
      />
      {isExpanded && (
        <Wrap role="radiogroup" aria-label={t('days.fields.category')} style={styles.chips}>
          <Chip
            role="radio"
            label={t('days.categories.none')}
            selected={name === undefined}
            onPress={() => selectCategory(null)}
          />
          <CategoryChips selectedId={value} onSelect={selectCategory} />
          <Chip label={t('days.categories.newChip')} onPress={() => setDialogOpen(true)} />
        </Wrap>
      )}
      {isDialogOpen && (
        <CategoryDialog onSaved={selectCategory} onDismiss={() => setDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: SPACE.xxs, paddingBottom: SPACE.sm } });
