import EmptyState from '@/components/ui/empty-state';
import Screen from '@/components/ui/screen';
import TopBar from '@/components/ui/top-bar';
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
