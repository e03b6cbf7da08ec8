import { useLanguage } from '@/hooks/use-language';
import { useTextScale } from '@/hooks/use-text-scale';

import BigNumber from './big-number';
import NoteText from './note-text';
import Page from './page';
import PageHeading from './page-heading';

const EXAMPLE_DAY_COUNT = 24;
const MAX_TEXT_SCALE_WITH_CAPTION = 1.3;

/** An example Day that shows the effect of the accent and text size settings. */
export default function PreviewPage() {
  const { t, format } = useLanguage();
  const hasSpaceForCaption = useTextScale() <= MAX_TEXT_SCALE_WITH_CAPTION;
  return (
    <Page>
      <PageHeading
        variant="heading"
        caption={t('settings.preview.caption')}
        title={t('settings.preview.title')}
      >
        <BigNumber
          value={format.number(EXAMPLE_DAY_COUNT)}
          caption={
            hasSpaceForCaption ? t('count.leftCaption', { count: EXAMPLE_DAY_COUNT }) : undefined
          }
        />
      </PageHeading>
      <NoteText>{t('settings.preview.note')}</NoteText>
    </Page>
  );
}
