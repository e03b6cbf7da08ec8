import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/list/empty-state';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import type { DateOrder } from '@/domain/calendar/written-date';
import type { DateOrderQuestion } from '@/domain/import/types';
import { useLanguage } from '@/hooks/use-language';

const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst'];

interface Props {
  readonly question: DateOrderQuestion;
  readonly onAnswer: (dateOrder: DateOrder) => void;
}

export default function DateOrderStep({ question, onAnswer }: Props) {
  const { t, format } = useLanguage();
  return (
    <Screen>
      <TopBar title={t('screens.import')} />
      <EmptyState
        icon="calendar-question"
        title={t('importing.dateOrderTitle', { text: question.dateText })}
        message={t('importing.dateOrderMessage')}
      >
        {DATE_ORDERS.map((dateOrder) => (
          <Button
            key={dateOrder}
            look="secondary"
            label={t(`importing.dateOrders.${dateOrder}`, {
              date: format.date(
                question.interpretations[dateOrder],
                question.yearKnown ? 'medium' : 'longMonthAndDay',
              ),
            })}
            onPress={() => onAnswer(dateOrder)}
          />
        ))}
      </EmptyState>
    </Screen>
  );
}
