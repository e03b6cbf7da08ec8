import EmptyState from '@/components/ui/list/empty-state';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import { useLanguage } from '@/hooks/use-language';

export default function NotFoundScreen() {
  const { t } = useLanguage();
  return (
    <Screen>
      <TopBar />
      <EmptyState
        icon="link-variant-off"
        title={t('link.unknownTitle')}
        message={t('link.unknownMessage')}
      />
    </Screen>
  );
}
