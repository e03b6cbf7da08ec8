import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIZE } from '@/constants/tokens';

interface SplitPane {
  readonly side: 'list' | 'detail';
  readonly width: number;
  /** The focus state of the tab. The list's own route is unfocused while a detail is open. */
  readonly isVisible: boolean;
  /** The id of the item in the detail pane. */
  readonly selectedId?: string;
}

export const SplitPaneContext = createContext<SplitPane | null>(null);

/** Sets the id of the item that the detail pane shows while no detail route is open. */
export const DefaultDetailContext = createContext<((id: string | undefined) => void) | null>(null);

export function fitsTwoPanes(width: number, height: number): boolean {
  return width >= SIZE.spreadFrom && height >= SIZE.spreadMinHeight;
}

/** True when the window is large enough for the two-pane layout. */
export function useIsWideWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return fitsTwoPanes(width, height);
}

/** Returns null outside the two-pane layout of a wide window. */
export function useSplitPane(): SplitPane | null {
  return use(SplitPaneContext);
}

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useSplitPane()?.isVisible ?? isFocused;
}

/** Returns the width of the calling screen's content column. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(useSplitPane()?.width ?? width, SIZE.column);
}

/** Called by a list with its first item's `id`, which the detail pane shows until one is opened. */
export function useDefaultDetail(id: string | undefined): void {
  const setDefaultId = use(DefaultDetailContext);
  useLayoutEffect(() => {
    setDefaultId?.(id);
    return () => setDefaultId?.(undefined);
  }, [setDefaultId, id]);
}
