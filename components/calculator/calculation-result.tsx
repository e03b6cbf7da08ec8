import { StyleSheet, View } from 'react-native';

import BigNumber from '@/components/ui/big-number';
import Button from '@/components/ui/button';
import BreakdownFigures from '@/components/ui/breakdown-figures';
import Page from '@/components/ui/page';
import PageHeading from '@/components/ui/page-heading';
import Row from '@/components/ui/row';
import { daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import { toLunar } from '@/domain/lunar/lunar-date';
import { lunarName } from '@/domain/lunar/names';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly start: IsoDate;
  readonly end: IsoDate;
  readonly caption: string;
}

export default function CalculationResult({ start, end, caption }: Props) {
  const { t, format } = useLanguage();
  const navigator = useNavigator();
  const dayCount = Math.abs(daysBetween(start, end));
  const lunar = toLunar(end);
  return (
    <>
      <Page style={styles.page}>
        <View aria-live="polite">
          <PageHeading
            caption={caption}
            title={format.date(end, 'medium')}
          >
            <BigNumber
              value={format.number(dayCount)}
              caption={t(end < start ? 'calculator.earlier' : 'calculator.later', { count: dayCount })}
            />
          </PageHeading>
        </View>
        <BreakdownFigures from={start} to={end} />
        <Row label={t('calculator.weekday')} value={format.date(end, 'weekday')} />
        <Row
          label={t('calculator.inWeeks')}
          value={`${t('calculator.weeks', { count: Math.floor(dayCount / 7) })} ${t('count.days', { count: dayCount % 7 })}`}
        />
        <Row
          label={t('calculator.lunar')}
          value={
            lunar
              ? t(lunar.leap ? 'calculator.leapDate' : 'calculator.lunarDate', {
                  month: lunar.month,
                  day: lunar.day,
                  name: lunarName(lunar),
                })
              : t('invalid.lunarRange')
          }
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
