import MenuButton from '@/components/ui/dialog/menu-button';
import SearchButton from '@/components/ui/screen/search-button';
import TabHeader from '@/components/ui/screen/tab-header';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

export default function TimelineHeader() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  return (
    <TabHeader title={t('screens.timeline')}>
      <SearchButton />
      <MenuButton
        label={t('timeline.menu')}
        actions={[
          {
            icon: 'calendar-month-outline',
            label: t('screens.calendar'),
            onPress: () => navigator.navigate('Calendar'),
          },
          {
            icon: 'tray-arrow-down',
            label: t('screens.import'),
            onPress: () => navigator.navigate('Import'),
          },
          {
            icon: 'book-open-page-variant-outline',
            label: t('exporting.title'),
            onPress: () => navigator.navigate('MemoryExport'),
          },
        ]}
      />
    </TabHeader>
  );
}
