import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useQuery } from '@/hooks/use-query';
import type { Services } from '@/services';
import { noticeStore } from '@/stores/notice-store';
import { LAUNCH_RESOURCES_QUERY } from '@/stores/launch-queries';
import type { Loadable } from '@/stores/query';

/** Starts the I/O of `useOpening` early, so that it overlaps with evaluating the UI libraries. */
export function preloadLaunchResources(services: Services): void {
  // Subscribes first, because opening can emit a `problem`.
  noticeStore(services);
  // `useOpening` retries a failure and shows it.
  LAUNCH_RESOURCES_QUERY.read(services).catch(() => undefined);
}

/** Opens the database and loads the fonts behind the splash screen. */
export function useOpening(): Loadable<unknown> {
  const opening = useQuery(LAUNCH_RESOURCES_QUERY);

  useEffect(() => {
    if (opening.status !== 'loading') hide();
  }, [opening.status]);

  return opening;
}
