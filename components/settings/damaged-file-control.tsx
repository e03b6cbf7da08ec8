import { useState } from 'react';

import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { HAS_DAMAGED_FILE_QUERY } from '@/stores/recovery-store';

/** Appears after a recovery. The file can hold the only copy of a record, so only its owner deletes it. */
export default function DamagedFileControl() {
  const { t } = useLanguage();
  const confirm = useConfirm();
  const runAction = useAction();
  const hasDamagedFile = useQuery(HAS_DAMAGED_FILE_QUERY).data;
  const [isDeleted, setIsDeleted] = useState(false);
  if (!hasDamagedFile || isDeleted) return null;

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('recovery.damagedFile.question'),
      message: t('recovery.damagedFile.warning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) setIsDeleted(await runAction(({ ports }) => ports.database.remove('damaged')));
  }

  return (
    <Section title={t('recovery.damagedFile.title')}>
      <Row
        icon="file-alert-outline"
        label={t('recovery.damagedFile.delete')}
        onPress={confirmAndDelete}
      />
    </Section>
  );
}
