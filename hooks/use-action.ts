import type { Cue } from '@/constants/sounds';
import type { Services } from '@/services';
import { playCue } from '@/services/feedback';

import { useServices } from './use-services';

type Action = (services: Services) => Promise<unknown>;

async function perform(services: Services, action: Action, cue?: Cue): Promise<boolean> {
  try {
    await action(services);
    if (cue) playCue(services, cue);
    return true;
  } catch (error) {
    playCue(services, 'error');
    services.events.emit('problem', { title: 'errors.actionFailed', error });
    return false;
  }
}

/** Runs what the owner asked for, with its sound. A failure is shown and gives false. */
export function useAction() {
  const services = useServices();
  return (action: Action, cue?: Cue) => perform(services, action, cue);
}
