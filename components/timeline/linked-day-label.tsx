import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { OCCASION_ICONS } from '@/constants/occasions';
import { TYPE } from '@/constants/tokens';
import { useCategory } from '@/hooks/days/use-categories';
import type { LinkedDay } from '@/hooks/timeline/use-linked-day';

export default function LinkedDayLabel({ day, headline }: LinkedDay) {
  const { color } = useCategory(day.categoryId);
  return (
    <Text variant="small" color={color}>
      <Icon name={OCCASION_ICONS[day.occasion]} size={TYPE.small.fontSize} color={color} />
      {'\u00a0'}
      {headline}
    </Text>
  );
}
