import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import RadioRow from '@/components/ui/form/radio-row';
import TextField from '@/components/ui/form/text-field';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { foldForSearch } from '@/domain/text';
import type { WidgetSnapshot } from '@/domain/widgets/feed';
import { useLanguage } from '@/hooks/use-language';

const MIN_ITEM_COUNT_FOR_SEARCH = 9;

interface Props {
  readonly items: WidgetSnapshot;
  /** Null is the automatic selection. */
  readonly selectedId: string | null;
  readonly onSelect: (itemId: string | null) => void;
}

export default function ItemPicker({ items, selectedId, onSelect }: Props) {
  const { t } = useLanguage();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const searchTerm = foldForSearch(query.trim());
  const matches = items.filter(({ title }) => foldForSearch(title).includes(searchTerm));

  const header = (
    <View style={styles.header}>
      <Text variant="small" tone="muted">
        {t('widgets.picker.hint')}
      </Text>
      {items.length >= MIN_ITEM_COUNT_FOR_SEARCH && (
        <TextField
          label={t('screens.search')}
          value={query}
          onChange={setQuery}
          returnKeyType="search"
        />
      )}
      {searchTerm === '' && (
        <RadioRow
          label={t('widgets.picker.automatic')}
          hint={t('widgets.picker.automaticHint')}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      )}
      {searchTerm !== '' && matches.length === 0 && (
        <Text tone="muted">{t('widgets.picker.noResults')}</Text>
      )}
    </View>
  );

  return (
    <Page role="radiogroup" style={[styles.page, { marginBottom: bottom + SPACE.lg }]}>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RadioRow
            label={item.title}
            hint={item.valueText}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: 0, marginHorizontal: SPACE.lg },
  content: { padding: SPACE.lg },
  header: { gap: SPACE.sm },
});
