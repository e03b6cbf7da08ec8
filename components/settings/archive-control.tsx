import Icon from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import { SIZE } from '@/constants/tokens';
import { useIsLocked } from '@/hooks/lock/use-is-locked';
import { useOpenArchive } from '@/hooks/lock/use-open-archive';
import { useLanguage } from '@/hooks/use-language';

export default function ArchiveControl() {
  const { t } = useLanguage();
  const isLocked = useIsLocked();
  const openArchive = useOpenArchive();
  return (
    <Row
      icon="archive-outline"
      label={t('screens.archive')}
      end={isLocked && <Icon name="lock-outline" size={SIZE.smallIcon} tone="muted" />}
      onPress={openArchive}
    />
  );
}
