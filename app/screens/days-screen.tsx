import DayList from '@/components/days/day-list';

export default function DaysScreen() {
  return <DayList />;
}
