import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import type { StoreApi } from 'zustand';

import type { Services } from '@/services';
import { once } from '@/services/queue';

import { categoriesStore } from './categories-store';
import { daysStore } from './days-store';
import type { Query } from './query';
import { todayLayoutStore } from './today-layout-store';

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

function waitForState<State>(store: StoreApi<State>, isReached: (state: State) => boolean) {
  return new Promise<void>((resolve) => {
    if (isReached(store.getState())) return resolve();
    const unsubscribe = store.subscribe((state) => {
      if (!isReached(state)) return;
      unsubscribe();
      resolve();
    });
  });
}

async function openLibrary(services: Services) {
  // Today's stored height is read while the database opens.
  todayLayoutStore(services);
  await services.open();
  // The first screen then mounts with its cards, in one commit.
  await Promise.all([
    waitForState(daysStore(services), ({ list }) => list.status !== 'loading'),
    waitForState(categoriesStore(services), ({ status }) => status !== 'loading'),
  ]);
}

export const LAUNCH_RESOURCES_QUERY: Query<unknown> = {
  kinds: [],
  read: (services) => Promise.all([openLibrary(services).finally(loadFonts), loadFonts()]),
};
