import Button from '@/components/ui/button';
import YearGrid from '@/components/ui/calendar/year-grid';
import Dialog from '@/components/ui/dialog/dialog';
import Loaded from '@/components/ui/screen/loaded';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { YEARS_QUERY } from '@/stores/timeline-queries';

interface Props {
  readonly timelineId: string;
  readonly currentYear: number;
  readonly onSelect: (year: number) => void;
  readonly onDismiss: () => void;
}

/** Offers the years in which a timeline has entries. */
export default function YearDialog({ timelineId, currentYear, onSelect, onDismiss }: Props) {
  const { t } = useLanguage();
  const entryYears = useQuery(YEARS_QUERY, timelineId);
  return (
    <Dialog title={t('timeline.jumpToYear')} onDismiss={onDismiss}>
      <Loaded from={entryYears}>
        {(years) => <YearGrid year={currentYear} years={years} onPick={onSelect} />}
      </Loaded>
      <Button look="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
