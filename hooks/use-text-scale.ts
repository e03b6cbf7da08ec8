import { useTheme } from './use-theme';

/** The text size setting multiplied by the system's font scale. */
export function useTextScale(): number {
  return useTheme().textScale;
}
