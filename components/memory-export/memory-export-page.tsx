import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import MessageDialog from '@/components/ui/dialog/message-dialog';
import ProgressDialog from '@/components/ui/dialog/progress-dialog';
import EmptyState from '@/components/ui/list/empty-state';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import Loaded from '@/components/ui/screen/loaded';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useMemoryExport } from '@/hooks/memory-export/use-memory-export';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { EXPORTABLE_TIMELINES_QUERY } from '@/stores/memory-export-queries';

import BookCard from './book-card';
import ExportButtons from './export-buttons';

function NoMemories() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  return (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={t('exporting.empty.title')}
      message={t('exporting.empty.message')}
    >
      <Button
        pill
        label={t('exporting.empty.action')}
        onPress={() => navigator.navigate('NewEntry')}
      />
    </EmptyState>
  );
}

export default function MemoryExportPage() {
  const { t } = useLanguage();
  const timelines = useQuery(EXPORTABLE_TIMELINES_QUERY);
  const flow = useMemoryExport();
  return (
    <ScrollScreen title={t('exporting.title')}>
      <Loaded from={timelines}>
        {(loadedTimelines) =>
          loadedTimelines.length === 0 ? (
            <NoMemories />
          ) : (
            <>
              <BookCard timelines={loadedTimelines} onExport={flow.startBookExport} />
              <Page style={styles.page}>
                <PageHeading variant="heading" title={t('exporting.markdown.title')} />
                <Text tone="muted">{t('exporting.markdown.description')}</Text>
                <ExportButtons format="markdown" onExport={flow.startMarkdownExport} />
              </Page>
              <Text variant="small" tone="muted" centered>
                {t('exporting.footnote')}
              </Text>
            </>
          )
        }
      </Loaded>
      <ProgressDialog progress={flow.progress} />
      {flow.message && <MessageDialog {...flow.message} onDismiss={flow.dismissMessage} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACE.md } });
