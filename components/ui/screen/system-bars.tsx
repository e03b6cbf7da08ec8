import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import type { Scheme } from '@/constants/tokens';

/** Colours the status bar's icons and Android's navigation buttons for content in `scheme`. */
export default function SystemBars({ scheme }: { readonly scheme: Scheme }) {
  const iconStyle = scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} />
      {/* Without `hidden`, unmounting calls `setHidden`, which rejects once the activity is gone. */}
      <NavigationBar style={iconStyle} hidden={false} />
    </>
  );
}
