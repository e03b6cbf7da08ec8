import { StyleSheet } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import Row from '@/components/ui/list/row';
import BigNumber from '@/components/ui/page/big-number';
import Lines from '@/components/ui/page/lines';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import { DATE_CALENDARS, type ParseOptions } from '@/domain/import/types';
import { useLanguage } from '@/hooks/use-language';
import type { ImportPreview } from '@/services/import/preview';
import type { ImportFile } from '@/services/import/read-file';
import type { Translate } from '@/services/language/translate';

import { formatMessage } from './format-message';

export interface PreviewSummaryProps {
  readonly file: ImportFile;
  readonly preview: ImportPreview;
  readonly options: ParseOptions;
  readonly onOptionsChange: (options: ParseOptions) => void;
  readonly onChooseFile: () => void;
}

function listSummaryLines(t: Translate, { items, skippedRecords, notices }: ImportPreview) {
  const lines = notices.map((notice) => formatMessage(t, notice));
  if (skippedRecords.length > 0) {
    lines.unshift(t('importing.skippedSummary', { count: skippedRecords.length }));
  }
  if (items.length === 0) lines.unshift(t('importing.nothingFound'));
  else if (items.every(({ status }) => status === 'imported' || status === 'matching')) {
    lines.unshift(t('importing.allHere'));
  }
  return lines;
}

export default function PreviewSummary(props: PreviewSummaryProps) {
  const { file, preview, options, onOptionsChange, onChooseFile } = props;
  const { t, format } = useLanguage();
  return (
    <Page style={styles.page}>
      <PageHeading variant="heading" caption={t('importing.preview')} title={file.name}>
        <BigNumber
          value={format.number(preview.items.length)}
          caption={t('importing.foundCaption')}
        />
      </PageHeading>
      <Lines>
        {listSummaryLines(t, preview).map((line) => (
          <Ruled key={line} padded>
            <Text variant="small">{line}</Text>
          </Ruled>
        ))}
        {preview.notices.some(({ code }) => code === 'lunarRowsFound') && (
          <Row label={t('importing.lunarRows')}>
            <ChoiceChips
              label={t('importing.lunarRows')}
              choices={DATE_CALENDARS}
              value={options.lunarRowCalendar ?? 'gregorian'}
              labelOf={(calendar) => t(`importing.calendars.${calendar}`)}
              onChange={(lunarRowCalendar) => onOptionsChange({ ...options, lunarRowCalendar })}
            />
          </Row>
        )}
        <Row
          tone="accent"
          label={t(file.source ? 'importing.chooseAnother' : 'importing.chooseFile')}
          onPress={onChooseFile}
        />
      </Lines>
    </Page>
  );
}

const styles = StyleSheet.create({ page: { paddingBottom: 0 } });
