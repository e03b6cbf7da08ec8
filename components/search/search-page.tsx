import EmptyState from '@/components/ui/list/empty-state';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import Loaded from '@/components/ui/screen/loaded';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import { useLanguage } from '@/hooks/use-language';
import { useSearch } from '@/hooks/use-search';
import type { Found } from '@/services/search';

import NoteResultRow from './note-result-row';
import SearchField from './search-field';
import SearchResultRow from './search-result-row';

export default function SearchPage() {
  const { t } = useLanguage();
  const { query, setQuery, results, loadMoreResults } = useSearch();

  function renderResults({ terms, groups }: Found) {
    if (terms.length === 0)
      return (
        <EmptyState
          icon="magnify"
          title={t('search.idleTitle')}
          message={t('search.idleMessage')}
        />
      );
    if (groups.length === 0)
      return (
        <EmptyState
          icon="text-search"
          title={t('search.noneTitle')}
          message={t('search.noneMessage')}
        />
      );
    return groups.map(({ kind, items, notes, hasMore }) => (
      <Section key={kind} title={t(`kindsPlural.${kind}`)}>
        {items.map((match) => (
          <SearchResultRow key={match.item.id} match={match} terms={terms} />
        ))}
        {notes.map((match) => (
          <NoteResultRow key={`${match.goalId}/${match.day}`} match={match} terms={terms} />
        ))}
        {hasMore && (
          <Row
            tone="accent"
            label={t(`search.more.${kind}`)}
            onPress={() => loadMoreResults(kind)}
          />
        )}
      </Section>
    ));
  }

  return (
    <ScrollScreen
      hasTextFields
      title={t('screens.search')}
      banner={<SearchField value={query} onChange={setQuery} />}
    >
      <Loaded from={results}>{renderResults}</Loaded>
    </ScrollScreen>
  );
}
