import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import Button from '@/components/ui/button';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import Loaded from '@/components/ui/screen/loaded';
import Text from '@/components/ui/text';
import { SIZE } from '@/constants/tokens';
import { clampedDate } from '@/domain/calendar/iso-date';
import {
  listOverviewRows,
  type DayOccurrences,
  type OverviewRow,
} from '@/domain/days/year-overview';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import type { Loadable } from '@/stores/query';

import YearDayRow from './year-day-row';

// FlashList's default anchoring would scroll when the year's rows are replaced.
const NO_SCROLL_ANCHOR = { disabled: true };

const getRowKey = ({ day, date }: OverviewRow) => `${day.id}/${date}`;
const renderRow = ({ item }: { item: OverviewRow }) => <YearDayRow {...item} />;

interface Props {
  readonly year: number;
  /** Null lists the whole year. */
  readonly month: number | null;
  readonly occurrences: Loadable<DayOccurrences[]>;
  readonly header: ReactNode;
  readonly contentStyle: ViewStyle;
  readonly onShowWholeYear: () => void;
}

export default function YearDayList({
  year,
  month,
  occurrences,
  header,
  contentStyle,
  onShowWholeYear,
}: Props) {
  const { t, format } = useLanguage();
  const navigator = useNavigator();
  const firstDate = clampedDate(year, month ?? 1, 1);
  const period = month === null ? t('calendar.year', { year }) : format.date(firstDate, 'month');
  const listRef = useRef<FlashListRef<OverviewRow>>(null);
  const rows = occurrences.data && listOverviewRows(occurrences.data, month);
  const deferredRows = useDeferredValue(rows);
  // Twelve months fill a phone's screen, so the rows under them can follow in a later pass.
  const listedRows = header && month === null ? deferredRows : rows;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [year, month]);

  return (
    <FlashList
      ref={listRef}
      data={listedRows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <>
          {header}
          {rows && (
            <View style={styles.heading}>
              <Text variant="heading" role="heading">
                {t('calendar.daysIn', { period })}
              </Text>
              {month !== null && (
                <Button look="quiet" label={t('calendar.wholeYear')} onPress={onShowWholeYear} />
              )}
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <Loaded from={occurrences}>
          {() =>
            listedRows && (
              <Section>
                <Row tone="muted" label={t('calendar.noDays')} />
                <Row
                  icon="plus"
                  tone="accent"
                  label={t('calendar.addDay')}
                  onPress={() => navigator.navigate('NewDay', { date: firstDate })}
                />
              </Section>
            )
          }
        </Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
