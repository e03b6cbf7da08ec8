import Icon from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import { useOpenDraft } from '@/hooks/timeline/use-open-draft';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { useTheme } from '@/hooks/use-theme';
import { DRAFTS_QUERY } from '@/stores/timeline-queries';

/** Links to the editors of unsaved drafts. Draft writes emit no event, so remount it to refresh. */
export default function DraftList() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const openDraft = useOpenDraft();
  const draftKeys = [...(useQuery(DRAFTS_QUERY).data?.keys() ?? [])];
  if (draftKeys.length === 0) return null;
  return (
    <Section spine={colors.add}>
      {draftKeys.map((draftKey) => (
        <Row
          key={draftKey}
          icon="pencil-outline"
          label={t('timeline.draft')}
          end={<Icon name="chevron-right" tone="muted" />}
          onPress={() => openDraft(draftKey)}
        />
      ))}
    </Section>
  );
}
