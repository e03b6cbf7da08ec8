import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import SwitchRow from '@/components/ui/form/switch-row';
import Row from '@/components/ui/list/row';
import BigNumber from '@/components/ui/page/big-number';
import Lines from '@/components/ui/page/lines';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import { SPACE } from '@/constants/tokens';
import { omitSeconds } from '@/domain/calendar/local-time';
import { useLastBackup } from '@/hooks/backup/use-last-backup';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly usesPassword: boolean;
  readonly onUsesPasswordChange: (usesPassword: boolean) => void;
  readonly onExport: () => void;
  readonly onShare: () => void;
}

function LastBackupHeading() {
  const { t, format } = useLanguage();
  const lastBackup = useLastBackup();
  const caption = t('backup.last.caption');
  if (!lastBackup) {
    const title = t(lastBackup === null ? 'backup.last.none' : 'common.loading');
    return <PageHeading caption={caption} title={title} />;
  }
  const { date, time, ageInDays } = lastBackup;
  if (ageInDays === 0) {
    const title = t('backup.last.todayAt', { time: format.time(omitSeconds(time)) });
    return <PageHeading caption={caption} title={title} />;
  }
  return (
    <PageHeading caption={caption} title={format.date(date, 'medium')}>
      <BigNumber
        value={format.number(ageInDays)}
        caption={t('backup.last.ageCaption', { count: ageInDays })}
      />
    </PageHeading>
  );
}

export default function ExportCard({
  usesPassword,
  onUsesPasswordChange,
  onExport,
  onShare,
}: Props) {
  const { t } = useLanguage();
  return (
    <Page style={styles.page}>
      <LastBackupHeading />
      <Lines>
        <Row
          icon="folder-zip-outline"
          label={t('backup.export.contents')}
          hint={t('backup.export.contentsHint')}
        />
        <SwitchRow
          icon={usesPassword ? 'lock-outline' : 'lock-open-variant-outline'}
          label={t('backup.password.switch')}
          hint={t(usesPassword ? 'backup.password.switchHint' : 'backup.export.privacyHint')}
          value={usesPassword}
          onChange={onUsesPasswordChange}
        />
      </Lines>
      <Button icon="folder-download-outline" label={t('backup.export.button')} onPress={onExport} />
      <Button
        look="secondary"
        icon="export-variant"
        label={t('backup.share.button')}
        onPress={onShare}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACE.sm } });
