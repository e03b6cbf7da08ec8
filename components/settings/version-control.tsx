import Row from '@/components/ui/list/row';
import { APP_VERSION } from '@/constants/release';
import { useLanguage } from '@/hooks/use-language';

export default function VersionControl() {
  const { t } = useLanguage();
  return <Row icon="tag-outline" label={t('settings.about.version')} value={APP_VERSION} />;
}
