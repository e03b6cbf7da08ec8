import type { Stop } from './clock';

export interface Network {
  /** True on mobile data, and whenever the connection is not known to be unmetered. */
  isMetered(): Promise<boolean>;
  /** Calls `listener` with the current value too, and may repeat an unchanged value. */
  onChange(listener: (isMetered: boolean) => void): Stop;
}
