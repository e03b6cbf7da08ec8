import BigNumber from '@/components/ui/big-number';
import PageHeading from '@/components/ui/page-heading';
import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly date: IsoDate;
  /** Smaller and without the year, for a list that has its own year labels. */
  readonly isCompact?: boolean;
}

export default function EntryHeading({ date, isCompact }: Props) {
  const { format } = useLanguage();
  const isNarrowLayout = useIsNarrowLayout();
  if (isNarrowLayout) {
    return (
      <PageHeading variant="heading" title={format.date(date, isCompact ? 'noYear' : 'full')} />
    );
  }
  return (
    <PageHeading
      title={format.date(date, 'weekday')}
      caption={isCompact ? undefined : String(dateParts(date).year)}
      variant={isCompact ? 'heading' : 'headline'}
    >
      <BigNumber
        value={String(dateParts(date).day)}
        caption={format.date(date, 'month')}
        variant={isCompact ? 'headline' : 'number'}
      />
    </PageHeading>
  );
}
