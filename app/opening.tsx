import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import { useOpening } from '@/hooks/start-up/use-opening';
import { useLanguage } from '@/hooks/use-language';

import Navigation from './navigation';

export default function Opening() {
  const { t } = useLanguage();
  const opening = useOpening();
  if (opening.status === 'loading') return null;
  if (opening.status === 'ready') return <Navigation />;
  return (
    <Screen>
      <Loaded from={opening} failureTitle={t('errors.openFailed')}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
