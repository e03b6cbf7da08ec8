import { useWindowDimensions } from 'react-native';

/** At least this much of the window holds the system bars, a tab's header and the tab bar. */
const BARS_HEIGHT = 210;

/** About how many rows a tab's list shows below `headerHeight`. The others mount in a later pass. */
export function useVisibleRowCount(rowHeight: number, headerHeight = 0): number {
  const { height } = useWindowDimensions();
  return Math.max(1, Math.round((height - BARS_HEIGHT - headerHeight) / rowHeight));
}
