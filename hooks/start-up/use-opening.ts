import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useQuery } from '@/hooks/use-query';
import type { Services } from '@/services';
import { once } from '@/services/queue';
import { categoriesStore } from '@/stores/categories-store';
import { daysStore } from '@/stores/days-store';
import { noticeStore } from '@/stores/notice-store';
import type { Loadable, Query } from '@/stores/query';

const loadFonts = once(() =>
  loadAsync({
    Figtree_400Regular,
    Figtree_400Regular_Italic,
    Figtree_600SemiBold,
    Figtree_700Bold,
    ...MaterialCommunityIcons.font,
    // The system font replaces one that fails to load.
  }).catch(() => undefined),
);

async function openLibrary(services: Services) {
  await services.open();
  // Creating a store starts its read, which then overlaps with mounting the navigators.
  daysStore(services);
  categoriesStore(services);
}

const LAUNCH_RESOURCES_QUERY: Query<unknown> = {
  kinds: [],
  read: (services) => Promise.all([openLibrary(services).finally(loadFonts), loadFonts()]),
};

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
