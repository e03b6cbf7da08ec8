import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import Lines from '@/components/ui/page/lines';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { belongsToArchive } from '@/domain/records/items';
import { getFirstLine } from '@/domain/text';
import { useIsLocked } from '@/hooks/lock/use-is-locked';
import { useUnlock } from '@/hooks/lock/use-unlock';
import { useLanguage } from '@/hooks/use-language';
import type { ReplacedItem } from '@/services/backup/replaced-items';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 25;

interface Props {
  readonly items: readonly ReplacedItem[];
}

function ReplacedItemRow({ kind, stored, importedState, copyScope }: ReplacedItem) {
  const { t, format } = useLanguage();
  const title =
    'title' in stored
      ? stored.title
      : getFirstLine(stored.text) || format.date(stored.date, 'full');
  const details = [
    t(`kinds.${kind}`),
    importedState !== stored.state && t(`backup.preview.movesTo.${importedState}`),
    copyScope !== 'none' && t('backup.preview.copyKept'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Ruled>
      <View accessible role="group" aria-label={`${title}, ${details}`} style={styles.row}>
        <Text numberOfLines={2}>{title}</Text>
        <Text variant="small" tone="muted">
          {details}
        </Text>
      </View>
    </Ruled>
  );
}

/** Names the items that an import replaces. Locked items are only counted. */
export default function ReplacedItemList({ items }: Props) {
  const { t } = useLanguage();
  const isLocked = useIsLocked();
  const unlock = useUnlock();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const namedItems = isLocked ? items.filter(({ stored }) => !belongsToArchive(stored)) : items;
  const lockedCount = items.length - namedItems.length;

  return (
    <View>
      <Text variant="caption" role="heading">
        {t('backup.preview.replacedHeading')}
      </Text>
      <Lines>
        {namedItems.slice(0, rowCount).map((item) => (
          <ReplacedItemRow key={`${item.kind} ${item.stored.id}`} {...item} />
        ))}
      </Lines>
      {namedItems.length > rowCount && (
        <Button
          look="quiet"
          label={t('backup.preview.showMore', { total: namedItems.length - rowCount })}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
      {lockedCount > 0 && (
        <Button
          look="quiet"
          icon="lock-outline"
          label={t('backup.preview.showLocked', { count: lockedCount })}
          onPress={unlock}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs } });
