import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import Row from '@/components/ui/list/row';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import Text from '@/components/ui/text';
import TextScaleLimit from '@/components/ui/text-scale-limit';
import Wrap from '@/components/ui/wrap';
import { MAX_BAR_TEXT_SCALE, SPACE } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedState } from '@/hooks/use-retained-state';
import type { PreviewItem } from '@/services/import/duplicates';
import { getDefaultSelection } from '@/services/import/preview';

import CandidateRow from './candidate-row';
import { formatMessage } from './format-message';
import PageSegment from './page-segment';
import { buildPreviewRows, type PreviewRow } from './preview-rows';
import PreviewSummary, { type PreviewSummaryProps } from './preview-summary';

const MAX_LABEL_LENGTH = 120;
/** FlashList lays out all of its rows in one task, so it receives them as the user scrolls. */
const ROWS_PER_PAGE = 1000;

interface Props extends PreviewSummaryProps {
  readonly onImport: (items: readonly PreviewItem[]) => void;
}

export default function PreviewStep({ onImport, ...summaryProps }: Props) {
  const { t } = useLanguage();
  const bottomInset = useBottomInset();
  const { preview } = summaryProps;
  const [selectedIds, setSelectedIds] = useRetainedState(
    'importSelection',
    getDefaultSelection(preview),
  );
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  const rows = buildPreviewRows(preview);
  const absentIds = preview.items
    .filter(({ status }) => status === 'new' || status === 'incomplete' || status === 'deleted')
    .map(({ id }) => id);
  const hasSelection = selectedIds.size > 0;
  const selectionText = t('importing.selected', { total: selectedIds.size });
  useAnnouncement(preview.items.length > 0 ? selectionText : undefined);

  function toggleItem(id: string) {
    const nextIds = new Set(selectedIds);
    if (nextIds.has(id)) nextIds.delete(id);
    else nextIds.add(id);
    setSelectedIds(nextIds);
  }

  function renderRow({ item: row }: { item: PreviewRow }) {
    if (row.type === 'heading') {
      return (
        <Text variant="caption" role="heading" style={styles.heading}>
          {t(row.section === 'skipped' ? 'importing.skippedHeading' : `kindsPlural.${row.section}`)}
        </Text>
      );
    }
    if (row.type === 'skipped') {
      const { label, reason } = row.record;
      return (
        <PageSegment position={row.position} spineTone="danger">
          <Row label={label.slice(0, MAX_LABEL_LENGTH)} hint={formatMessage(t, reason)} />
        </PageSegment>
      );
    }
    return (
      <PageSegment position={row.position} spineTone="accent">
        <CandidateRow
          item={row.item}
          isSelected={selectedIds.has(row.item.id)}
          onToggle={toggleItem}
        />
      </PageSegment>
    );
  }

  return (
    <Screen>
      <TopBar title={t('screens.import')} />
      <FlashList
        data={rows.slice(0, rowLimit)}
        onEndReached={() => rowLimit < rows.length && setRowLimit(rowLimit + ROWS_PER_PAGE)}
        onEndReachedThreshold={1}
        renderItem={renderRow}
        getItemType={({ type }) => type}
        ListHeaderComponent={<PreviewSummary {...summaryProps} />}
        contentContainerStyle={styles.list}
      />
      <View style={{ paddingBottom: bottomInset }}>
        {preview.items.length > 0 && (
          <TextScaleLimit maxScale={MAX_BAR_TEXT_SCALE}>
            <Wrap style={styles.footer}>
              <Text variant="smallLabel" aria-live="polite">
                {selectionText}
              </Text>
              <Button
                look="quiet"
                label={t(hasSelection ? 'importing.selectNone' : 'importing.selectAll')}
                disabled={!hasSelection && absentIds.length === 0}
                onPress={() => setSelectedIds(new Set(hasSelection ? [] : absentIds))}
              />
              <Button
                grow
                label={t('importing.import')}
                disabled={!hasSelection}
                onPress={() => onImport(preview.items.filter(({ id }) => selectedIds.has(id)))}
              />
            </Wrap>
          </TextScaleLimit>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  heading: { padding: SPACE.xs, marginTop: SPACE.md },
  footer: { alignItems: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
