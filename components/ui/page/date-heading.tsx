import type { ReactNode } from 'react';

import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';

import BigNumber from './big-number';
import PageHeading from './page-heading';

interface Props {
  readonly date: IsoDate;
  /** Replaces the year above the weekday. */
  readonly caption?: string;
  /** Smaller and without the year, for a list that has its own year labels. */
  readonly isCompact?: boolean;
  readonly belowTitle?: ReactNode;
}

export default function DateHeading({ date, caption, isCompact, belowTitle }: Props) {
  const { format } = useLanguage();
  const isNarrowLayout = useIsNarrowLayout();
  if (isNarrowLayout) {
    return (
      <PageHeading
        variant="heading"
        caption={caption}
        belowTitle={belowTitle}
        title={format.date(date, isCompact ? 'noYear' : 'full')}
      />
    );
  }
  return (
    <PageHeading
      title={format.date(date, 'weekday')}
      belowTitle={belowTitle}
      caption={isCompact ? caption : (caption ?? String(dateParts(date).year))}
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
