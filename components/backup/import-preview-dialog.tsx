import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog/dialog';
import DialogActions from '@/components/ui/dialog/dialog-actions';
import FieldError from '@/components/ui/form/field-error';
import Lines from '@/components/ui/page/lines';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import type { BackupKind } from '@/domain/backup/format';
import { localTime } from '@/domain/calendar/local-time';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import type { ImportSummary } from '@/services/backup/import';
import type { ChangeCounts } from '@/services/backup/merge-records';
import type { TextKey, Translate } from '@/services/language/translate';

import ReplacedItemList from './replaced-item-list';

const KIND_LABELS: Record<BackupKind, TextKey> = {
  day: 'kindsPlural.day',
  moment: 'kindsPlural.moment',
  entry: 'kindsPlural.entry',
  photo: 'backup.kinds.photo',
  goal: 'kindsPlural.goal',
  checkIn: 'backup.kinds.checkIn',
  category: 'backup.kinds.category',
  timeline: 'backup.kinds.timeline',
  cardStyle: 'backup.kinds.cardStyle',
};

interface Props {
  readonly summary: ImportSummary;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

function formatChanges(t: Translate, counts: ChangeCounts): string {
  return (['added', 'replaced'] as const)
    .filter((change) => counts[change] > 0)
    .map((change) => t(`backup.preview.${change}`, { total: counts[change] }))
    .join(' · ');
}

export default function ImportPreviewDialog({ summary, onConfirm, onCancel }: Props) {
  const { t, format } = useLanguage();
  const { time } = useServices();
  const { counts, exportedAt, newerCount, missingPhotoCount, enablesArchiveLock } = summary;
  const exportDate = exportedAt === null ? null : localTime(Date.parse(exportedAt), time.zone).date;
  const rows = (Object.keys(KIND_LABELS) as BackupKind[])
    .map((kind) => ({ label: t(KIND_LABELS[kind]), value: formatChanges(t, counts[kind]) }))
    .filter(({ value }) => value !== '');

  return (
    <Dialog title={t('backup.preview.title')} onDismiss={onCancel}>
      {exportDate !== null && (
        <Text variant="caption">
          {t('backup.preview.madeOn', { date: format.date(exportDate, 'medium') })}
        </Text>
      )}
      {newerCount > 0 && <FieldError message={t('backup.preview.newer', { count: newerCount })} />}
      {missingPhotoCount > 0 && (
        <FieldError message={t('backup.preview.missingPhotos', { count: missingPhotoCount })} />
      )}
      {rows.length === 0 && <Text>{t('backup.preview.noChanges')}</Text>}
      <Lines>
        {rows.map(({ label, value }) => (
          <Ruled key={label}>
            <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.row}>
              <Text>{label}</Text>
              <Text variant="label" tone="accent">
                {value}
              </Text>
            </View>
          </Ruled>
        ))}
      </Lines>
      {summary.replacedItems.length > 0 && <ReplacedItemList items={summary.replacedItems} />}
      <Text variant="small" tone="muted">
        {t(enablesArchiveLock ? 'backup.preview.footnoteWithLock' : 'backup.preview.footnote')}
      </Text>
      <DialogActions>
        <Button look="quiet" label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('backup.preview.confirm')} onPress={onConfirm} />
      </DialogActions>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Denser than Row, so that all nine kinds and the buttons fit on a small phone.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
});
