import HolidayPicker from '@/components/holidays/holiday-picker';

export default function HolidaysScreen() {
  return <HolidayPicker />;
}
