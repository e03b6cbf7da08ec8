import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly onImport: () => void;
}

export default function ImportCard({ onImport }: Props) {
  const { t } = useLanguage();
  return (
    <Page style={styles.page}>
      <PageHeading variant="heading" title={t('backup.import.heading')} />
      <Text tone="muted">{t('backup.import.description')}</Text>
      <Button
        look="secondary"
        icon="backup-restore"
        label={t('backup.import.button')}
        onPress={onImport}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACE.md } });
