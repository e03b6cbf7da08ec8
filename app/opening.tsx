import { useState } from 'react';

import RecoveryPage, { type RecoveryDestination } from '@/components/recovery/recovery-page';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import { useOpening } from '@/hooks/start-up/use-opening';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { DatabaseDamageError } from '@/services/library/damage';
import { recoveryStore } from '@/stores/recovery-store';

import Navigation from './navigation';

export default function Opening() {
  const { t } = useLanguage();
  const opening = useOpening();
  const damage = useAppStore(recoveryStore, (state) => state.damage);
  const [destination, setDestination] = useState<RecoveryDestination>();
  if (opening.status === 'loading') return null;
  if (damage) return <RecoveryPage damage={damage} onDestinationChange={setDestination} />;
  if (opening.status === 'ready') return <Navigation initialScreen={destination} />;
  // The library has been recovered, and is being opened again.
  if (opening.error instanceof DatabaseDamageError) return null;
  return (
    <Screen>
      <Loaded from={opening} failureTitle={t('errors.openFailed')}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
