import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useQuery } from '@/hooks/use-query';
import { LOADING, type Loadable, type Query } from '@/stores/query';

const OPENING: Query<unknown> = { kinds: [], read: (services) => services.open() };

/** Opens the database and loads the fonts behind the splash screen. */
export function useOpening(): Loadable<unknown> {
  const opened = useQuery(OPENING);
  const [fontsLoaded, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_400Regular_Italic,
    Figtree_600SemiBold,
    Figtree_700Bold,
    ...MaterialCommunityIcons.font,
  });
  const opening = fontsLoaded || fontError ? opened : LOADING;

  useEffect(() => {
    if (opening.status !== 'loading') hide();
  }, [opening.status]);

  return opening;
}
