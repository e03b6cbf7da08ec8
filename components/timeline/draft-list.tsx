import Icon from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import { getFirstLine, truncateText } from '@/domain/text';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { useTheme } from '@/hooks/use-theme';
import type { Language } from '@/services/language';
import type { EntryDraft } from '@/services/timeline/drafts';
import { DRAFTS_QUERY } from '@/stores/timeline-queries';

const EXCERPT_LENGTH = 24;

interface Props {
  readonly label: string;
  readonly filter?: (draftKey: string) => boolean;
  readonly onSelect: (draftKey: string) => void;
}

function describeDraft({ t, format }: Language, { fields }: EntryDraft): string {
  const { date, text = '', photoIds = [] } = fields;
  const excerpt = truncateText(getFirstLine(text), EXCERPT_LENGTH);
  const photoCount = photoIds.length > 0 && t('timeline.photoCount', { count: photoIds.length });
  return [date && format.date(date, 'medium'), excerpt || photoCount].filter(Boolean).join(' · ');
}

/** Lists unsaved drafts. Draft writes emit no event, so remount it to refresh. */
export default function DraftList({ label, filter, onSelect }: Props) {
  const language = useLanguage();
  const { colors } = useTheme();
  const allDrafts = useQuery(DRAFTS_QUERY).data ?? [];
  const drafts = [...allDrafts].filter(([draftKey]) => !filter || filter(draftKey));
  if (drafts.length === 0) return null;
  return (
    <Section spine={colors.add}>
      {drafts.map(([draftKey, draft]) => (
        <Row
          key={draftKey}
          icon="pencil-outline"
          label={label}
          hint={describeDraft(language, draft)}
          end={<Icon name="chevron-right" tone="muted" />}
          onPress={() => onSelect(draftKey)}
        />
      ))}
    </Section>
  );
}
