import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import EmptyState from '@/components/ui/list/empty-state';
import PageList from '@/components/ui/list/page-list';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import Text from '@/components/ui/text';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/tokens';
import { itemPath } from '@/domain/links';
import { useUnlock } from '@/hooks/lock/use-unlock';
import { useLanguage } from '@/hooks/use-language';
import type { TrashContents, TrashedItem } from '@/services/items/trash';

import TrashRow from './trash-row';
import TrashedItemDialog from './trashed-item-dialog';

interface Props extends TrashContents {
  readonly onEndReached: () => void;
}

export default function TrashList({ items, lockedCount, onEndReached }: Props) {
  const { t } = useLanguage();
  const unlock = useUnlock();
  const [openPath, setOpenPath] = useState<string>();
  const openedItem = openPath && items.find((item) => itemPath(item) === openPath);
  const openItem = (item: TrashedItem) => setOpenPath(itemPath(item));
  const retentionText = t('trash.retention', { days: LIMITS.trashDays });

  if (items.length === 0 && lockedCount === 0) {
    return (
      <EmptyState icon="trash-can-outline" title={t('trash.emptyTitle')} message={retentionText} />
    );
  }
  return (
    <>
      <PageList
        getKey={itemPath}
        items={items}
        onEndReached={onEndReached}
        renderItem={({ item }) => <TrashRow item={item} onOpen={openItem} />}
        header={
          <View style={styles.header}>
            <Text variant="small" tone="muted">
              {retentionText}
            </Text>
            {lockedCount > 0 && (
              <Section>
                <Row
                  icon="lock-outline"
                  label={t('trash.lockedItems', { count: lockedCount })}
                  hint={t('trash.lockedHint')}
                  onPress={unlock}
                />
              </Section>
            )}
          </View>
        }
      />
      {openedItem && <TrashedItemDialog item={openedItem} onClose={() => setOpenPath(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.md, gap: SPACE.md } });
