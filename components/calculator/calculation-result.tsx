import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import Row from '@/components/ui/list/row';
import BigNumber from '@/components/ui/page/big-number';
import BreakdownFigures from '@/components/ui/page/breakdown-figures';
import Page from '@/components/ui/page/page';
import PageHeading from '@/components/ui/page/page-heading';
import WeekRows from '@/components/ui/page/week-rows';
import { daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import { toLunar } from '@/domain/lunar/lunar-date';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLanguage } from '@/hooks/use-language';
import { formatLunarDate } from '@/services/days/wording';

interface Props {
  readonly start: IsoDate;
  readonly end: IsoDate;
  readonly caption: string;
}

export default function CalculationResult({ start, end, caption }: Props) {
  const language = useLanguage();
  const { t, format } = language;
  const navigator = useNavigator();
  const dayCount = Math.abs(daysBetween(start, end));
  const lunar = toLunar(end);
  useAnnouncement(`${format.date(end, 'spoken')}, ${t('count.days', { count: dayCount })}`);
  return (
    <>
      <Page style={styles.page}>
        <View collapsable={false} aria-live="polite">
          <PageHeading caption={caption} title={format.date(end, 'medium')}>
            <BigNumber
              value={format.number(dayCount)}
              caption={t(end < start ? 'calculator.earlier' : 'calculator.later', {
                count: dayCount,
              })}
            />
          </PageHeading>
        </View>
        <BreakdownFigures from={start} to={end} />
        <Row label={t('calculator.weekday')} value={format.date(end, 'weekday')} />
        <WeekRows from={start} to={end} />
        <Row
          label={t('calculator.lunar')}
          value={lunar ? formatLunarDate(language, lunar) : t('invalid.lunarRange')}
        />
      </Page>
      <Button
        icon="calendar-plus"
        label={t('calculator.saveAsDay')}
        onPress={() => navigator.navigate('NewDay', { date: end })}
      />
    </>
  );
}

const styles = StyleSheet.create({ page: { paddingBottom: 0 } });
