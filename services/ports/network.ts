import type { Stop } from './clock';

export interface Network {
  /** True on mobile data, and whenever the connection is not known to be unmetered. */
  isMetered(): Promise<boolean>;
  /** `listener` can also be called when the value has not changed. */
  onChange(listener: (isMetered: boolean) => void): Stop;
}
