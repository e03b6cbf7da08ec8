import MenuButton from '@/components/ui/dialog/menu-button';
import IconButton from '@/components/ui/icon-button';
import SearchButton from '@/components/ui/screen/search-button';
import TabHeader from '@/components/ui/screen/tab-header';
import { useOpenArchive } from '@/hooks/lock/use-open-archive';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';
import { daySelectionStore } from '@/stores/day-selection-store';

export default function DaysHeader() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const openArchive = useOpenArchive();
  const changeSettings = useChangeSettings();
  const setSelection = useAppStore(daySelectionStore, (state) => state.setSelection);
  const otherSort = useSetting('daySort') === 'own' ? 'soonest' : 'own';
  const calendarAction = {
    icon: 'calendar-month-outline',
    label: t('screens.calendar'),
    onPress: () => navigator.navigate('Calendar'),
  } as const;

  return (
    <TabHeader title={t('screens.days')}>
      <SearchButton />
      <IconButton {...calendarAction} />
      <MenuButton
        label={t('days.menu')}
        actions={[
          {
            icon: otherSort === 'soonest' ? 'sort-clock-ascending-outline' : 'sort-variant',
            label: t(`days.sort.${otherSort}`),
            onPress: () => changeSettings({ daySort: otherSort }),
          },
          {
            icon: 'checkbox-multiple-marked-outline',
            label: t('selection.start'),
            onPress: () => setSelection([]),
          },
          {
            icon: 'calendar-star',
            label: t('holidays.title'),
            onPress: () => navigator.navigate('Holidays'),
          },
          calendarAction,
          {
            icon: 'calculator-variant-outline',
            label: t('screens.calculator'),
            onPress: () => navigator.navigate('Calculator'),
          },
          { icon: 'archive-outline', label: t('screens.archive'), onPress: openArchive },
          {
            icon: 'trash-can-outline',
            label: t('screens.trash'),
            onPress: () => navigator.navigate('Trash'),
          },
        ]}
      />
    </TabHeader>
  );
}
