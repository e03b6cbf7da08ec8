import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import type { ItemRef } from '@/domain/records/kinds';
import { useBottomInset } from '@/hooks/use-bottom-inset';

interface Props<Summary> {
  readonly items: readonly Summary[];
  readonly header: ReactNode;
  readonly renderItem: (item: Summary) => ReactElement;
}

/** A virtualised list of items of mixed kinds. */
export default function SummaryList<Summary extends ItemRef>(props: Props<Summary>) {
  const { items, header, renderItem } = props;
  const paddingBottom = useBottomInset() + SPACE.xl;
  return (
    <FlashList
      data={items}
      keyExtractor={({ kind, id }) => `${kind}/${id}`}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      // Otherwise a row that Undo puts back at the top would appear above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.sm },
  row: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
