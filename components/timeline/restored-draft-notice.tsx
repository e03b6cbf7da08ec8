import Button from '@/components/ui/button';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import { useConfirm } from '@/hooks/use-confirm';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

export default function RestoredDraftNotice({ onDelete }: { readonly onDelete: () => void }) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const confirm = useConfirm();

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('timeline.deleteDraftTitle'),
      message: t('timeline.deleteDraftMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <Section spine={colors.add}>
      <Row label={t('timeline.draftRestored')}>
        <Button look="quietDanger" label={t('timeline.deleteDraft')} onPress={confirmDelete} />
      </Row>
    </Section>
  );
}
