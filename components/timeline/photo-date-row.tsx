import Row from '@/components/ui/list/row';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly takenOn: IsoDate;
  readonly onPress: () => void;
}

export default function PhotoDateRow({ takenOn, onPress }: Props) {
  const { t, format } = useLanguage();
  return (
    <Row
      icon="calendar-import"
      tone="accent"
      label={t('timeline.usePhotoDate')}
      hint={format.date(takenOn, 'full')}
      onPress={onPress}
    />
  );
}
