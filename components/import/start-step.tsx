import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Row from '@/components/ui/list/row';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { ImportError } from '@/domain/import/errors';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { describeError } from '@/services/errors';

import { formatMessage } from './format-message';

const FORMATS = [
  { name: 'contacts', icon: 'card-account-details-outline' },
  { name: 'calendar', icon: 'calendar-month-outline' },
  { name: 'spreadsheet', icon: 'table-large' },
  { name: 'habits', icon: 'check-circle-outline' },
  { name: 'journal', icon: 'notebook-outline' },
] as const;

interface Props {
  readonly error?: unknown;
  readonly onChooseFile: () => void;
  readonly onChooseContacts: () => void;
}

export default function StartStep({ error, onChooseFile, onChooseContacts }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  useAnnouncement(error === undefined ? undefined : t('importing.readFailed'));
  return (
    <ScrollScreen title={t('screens.import')}>
      {error !== undefined && (
        <Page accessible role="alert" aria-live="assertive" spine={colors.danger}>
          <Text variant="label" tone="danger">
            {t('importing.readFailed')}
          </Text>
          <Text>
            {error instanceof ImportError
              ? formatMessage(t, error.reason)
              : describeError(t, error)}
          </Text>
        </Page>
      )}
      <Page style={styles.page}>
        <PageHeading title={t('importing.introTitle')} />
        <Text tone="muted" style={styles.message}>
          {t('importing.introMessage')}
        </Text>
        {FORMATS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            label={t(`importing.formats.${name}.title`)}
            hint={t(`importing.formats.${name}.hint`)}
          />
        ))}
      </Page>
      <Button icon="file-outline" label={t('importing.chooseFile')} onPress={onChooseFile} />
      <Button
        look="secondary"
        icon="card-account-details-outline"
        label={t('importing.contacts.start')}
        onPress={onChooseContacts}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: SPACE.xs },
  message: { paddingVertical: SPACE.md },
});
