import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import type { ExportMethod } from '@/hooks/memory-export/use-memory-export';
import { useLanguage } from '@/hooks/use-language';
import type { TimelineYear } from '@/services/memory-export/entries';
import { getTimelineName } from '@/services/timeline/timelines';
import type { ExportableTimeline } from '@/stores/memory-export-queries';

import BookPreview from './book-preview';
import ExportButtons from './export-buttons';

interface Props {
  /** Must not be empty. */
  readonly timelines: readonly ExportableTimeline[];
  readonly onExport: (selection: TimelineYear, method: ExportMethod) => void;
}

export default function BookCard({ timelines, onExport }: Props) {
  const language = useLanguage();
  const { t } = language;
  const [selectedId, setSelectedId] = useState<string>();
  const [selectedYear, setSelectedYear] = useState<string>();
  const timeline = timelines.find(({ id }) => id === selectedId) ?? timelines[0]!;
  const year = timeline.years.find((choice) => choice === selectedYear) ?? timeline.years[0]!;
  const selection = { timelineId: timeline.id, year };
  return (
    <Page style={styles.page}>
      <PageHeading variant="heading" title={t('exporting.book.title')} />
      <Text tone="muted">{t('exporting.book.description')}</Text>
      {timelines.length > 1 && (
        <ChoiceChips
          label={t('screens.timeline')}
          choices={timelines.map(({ id }) => id)}
          value={timeline.id}
          labelOf={(id) =>
            getTimelineName(
              language,
              timelines.find((choice) => choice.id === id)!,
            )
          }
          onChange={setSelectedId}
        />
      )}
      <ChoiceChips
        label={t('exporting.book.year')}
        choices={timeline.years}
        value={year}
        labelOf={String}
        onChange={setSelectedYear}
      />
      <BookPreview {...selection} />
      <ExportButtons format="book" onExport={(method) => onExport(selection, method)} />
    </Page>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACE.md } });
