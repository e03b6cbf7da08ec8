import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { Presence } from '@/services/ports/lifecycle';

/** Prompts once on mount and once on each return to the app. `unlockApp` prompts again. */
export function useAppUnlock() {
  const { appLock, ports } = useServices();
  const [error, setError] = useState<unknown>(null);

  function unlockApp() {
    appLock.unlock().then(() => setError(null), setError);
  }
  const promptAutomatically = useEffectEvent(unlockApp);

  useEffect(() => {
    let isPromptDue = true;
    function handlePresence(presence: Presence) {
      // Android's passcode prompt puts the app in the background; a cancel must not reopen it.
      if (presence === 'background' && !appLock.isAuthenticating()) isPromptDue = true;
      if (presence !== 'active' || !isPromptDue) return;
      isPromptDue = false;
      promptAutomatically();
    }
    handlePresence(ports.lifecycle.presence());
    return ports.lifecycle.onChange(handlePresence);
  }, [appLock, ports]);

  return { error, unlockApp };
}
