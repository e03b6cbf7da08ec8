import Row from '@/components/ui/list/row';
import { localTime } from '@/domain/calendar/local-time';
import { useLanguage } from '@/hooks/use-language';
import { useToday, useZone } from '@/hooks/use-today';
import { formatRelativeTarget } from '@/services/moments/format';

/** Shows a target that is set in another zone on the device's clock. */
export default function DeviceTimeRow({ instant }: { readonly instant: number }) {
  const language = useLanguage();
  const today = useToday();
  const zone = useZone();
  return (
    <Row
      label={language.t('moments.zone.here')}
      value={formatRelativeTarget(language, localTime(instant, zone), today)}
    />
  );
}
