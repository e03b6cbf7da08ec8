import type { Audience } from '@/domain/holidays/regions';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';

/** The app's language and the device's region. */
export function useAudience(): Audience {
  const { code } = useLanguage();
  const { ports } = useServices();
  return { languageCode: code, region: ports.device.locale().region };
}
