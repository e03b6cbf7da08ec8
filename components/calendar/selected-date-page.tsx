import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Row from '@/components/ui/list/row';
import DateHeading from '@/components/ui/page/date-heading';
import Lines from '@/components/ui/page/lines';
import Page from '@/components/ui/page/page';
import Wrap from '@/components/ui/wrap';
import { SIZE, SPACE } from '@/constants/tokens';
import { monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import type { KindedItem } from '@/domain/records/kinds';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useDeferredRows } from '@/hooks/use-deferred-rows';
import { useLanguage } from '@/hooks/use-language';
import { describeLunarDate } from '@/services/holidays/wording';

import CalendarItemRow from './calendar-item-row';

/** The bars, a month of four weeks and the date's heading are above the rows. */
const MIN_ROWS_TOP = 10 * SIZE.row;

interface Props {
  readonly date: IsoDate;
  readonly showLunar: boolean;
  readonly items?: readonly KindedItem[];
}

function ItemRows({ date, items }: Required<Pick<Props, 'date' | 'items'>>) {
  return useDeferredRows(items, MIN_ROWS_TOP).map((kindedItem) => (
    <CalendarItemRow
      key={kindedItem.kind + kindedItem.item.id}
      kindedItem={kindedItem}
      date={date}
    />
  ));
}

export default function SelectedDatePage({ date, showLunar, items }: Props) {
  const language = useLanguage();
  const { t } = language;
  const navigator = useNavigator();
  const lunar = showLunar ? describeLunarDate(language, date) : null;
  return (
    <>
      <Page style={styles.page}>
        <DateHeading date={date} caption={lunar?.descriptions.join(' · ')} />
        <Lines>
          {items ? (
            <ItemRows key={monthStart(date)} date={date} items={items} />
          ) : (
            <Row tone="muted" label={t('calendar.nothing')} />
          )}
        </Lines>
      </Page>
      <Wrap>
        <Button
          grow
          look="secondary"
          icon="plus"
          label={t('calendar.addDay')}
          onPress={() => navigator.navigate('NewDay', { date })}
        />
        <Button
          grow
          look="secondary"
          icon="plus"
          label={t('calendar.addMemory')}
          onPress={() => navigator.navigate('NewEntry', { date })}
        />
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({ page: { paddingBottom: SPACE.xs } });
