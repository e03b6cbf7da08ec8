import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Row from '@/components/ui/list/row';
import DateHeading from '@/components/ui/page/date-heading';
import Lines from '@/components/ui/page/lines';
import Page from '@/components/ui/page/page';
import Wrap from '@/components/ui/wrap';
import { SPACE } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { KindedItem } from '@/domain/records/kinds';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { describeLunarDate } from '@/services/holidays/wording';

import CalendarItemRow from './calendar-item-row';

interface Props {
  readonly date: IsoDate;
  readonly showLunar: boolean;
  readonly items?: readonly KindedItem[];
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
          {items?.map((kindedItem) => (
            <CalendarItemRow
              key={kindedItem.kind + kindedItem.item.id}
              {...kindedItem}
              date={date}
            />
          )) ?? <Row tone="muted" label={t('calendar.nothing')} />}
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
