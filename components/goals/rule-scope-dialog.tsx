import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog/dialog';
import Row from '@/components/ui/list/row';
import Lines from '@/components/ui/page/lines';
import type { RuleScope } from '@/domain/goals/schedule';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly isPaused: boolean;
  /** Receives null on cancellation. */
  readonly onAnswer: (scope: RuleScope | null) => void;
}

/** Asks which days a changed schedule or target applies to. */
export default function RuleScopeDialog({ isPaused, onAnswer }: Props) {
  const { t } = useLanguage();
  return (
    <Dialog title={t('goals.scope.title')} onDismiss={() => onAnswer(null)}>
      <Lines>
        <Row
          icon="calendar-arrow-right"
          label={t('goals.scope.fromToday')}
          hint={t(isPaused ? 'goals.scope.resumeHint' : 'goals.scope.fromTodayHint')}
          onPress={() => onAnswer('fromToday')}
        />
        <Row
          icon="history"
          label={t('goals.scope.allHistory')}
          hint={t('goals.scope.allHistoryHint')}
          onPress={() => onAnswer('allHistory')}
        />
      </Lines>
      <Button look="secondary" label={t('common.cancel')} onPress={() => onAnswer(null)} />
    </Dialog>
  );
}
