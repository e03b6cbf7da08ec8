import { useEffect } from 'react';

import type { Settings } from '@/domain/settings';

import { useServices } from './use-services';

/** Applies the app's theme to the parts of the window that the system draws. */
export function useWindowTheme(appearance: Settings['appearance'], backgroundColor: string): void {
  const { device } = useServices().ports;

  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  useEffect(() => {
    // Rejects only when Android has no activity, and therefore no window.
    device.setWindowColor(backgroundColor).catch(() => undefined);
  }, [device, backgroundColor]);
}
