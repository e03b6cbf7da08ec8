import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import ChoiceChips from '@/components/ui/form/choice-chips';
import Loaded from '@/components/ui/screen/loaded';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import { SPACE } from '@/constants/tokens';
import { HOLIDAY_GROUPS, type Holiday, type HolidayGroup } from '@/domain/holidays/catalogue';
import { usesChineseCalendar } from '@/domain/holidays/regions';
import { useAddHolidays } from '@/hooks/holidays/use-add-holidays';
import { useAudience } from '@/hooks/holidays/use-audience';
import { useLeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { useRetainedState } from '@/hooks/use-retained-state';
import { ADDED_HOLIDAYS_QUERY } from '@/stores/holiday-queries';

import HolidayList from './holiday-list';

export default function HolidayPicker() {
  const { t } = useLanguage();
  const addHolidays = useAddHolidays();
  const addedHolidays = useQuery(ADDED_HOLIDAYS_QUERY);
  const initialGroup = usesChineseCalendar(useAudience()) ? 'chinese' : 'world';
  const [group, setGroup] = useRetainedState<HolidayGroup>('group', initialGroup);
  const [selection, setSelection] = useRetainedState<readonly Holiday[]>('selection', []);
  const hasSelection = selection.length > 0;
  const closeScreen = useLeaveGuard(hasSelection);

  function toggleHoliday(holiday: Holiday) {
    setSelection((current) =>
      current.includes(holiday)
        ? current.filter((other) => other !== holiday)
        : [...current, holiday],
    );
  }

  return (
    <ScrollScreen
      title={t('holidays.title')}
      exit="close"
      actions={
        <View style={styles.addButton}>
          <Button
            pill
            label={
              hasSelection ? t('holidays.addCount', { count: selection.length }) : t('holidays.add')
            }
            disabled={!hasSelection}
            onPress={() => addHolidays(selection, closeScreen)}
          />
        </View>
      }
    >
      <ChoiceChips
        label={t('holidays.group')}
        choices={HOLIDAY_GROUPS}
        value={group}
        labelOf={(choice) => t(`holidays.groups.${choice}`)}
        onChange={setGroup}
      />
      <Loaded from={addedHolidays}>
        {(added) => (
          <HolidayList group={group} added={added} selection={selection} onToggle={toggleHoliday} />
        )}
      </Loaded>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ addButton: { marginHorizontal: SPACE.sm } });
