import type { Stop } from './clock';

/** iOS is `inactive` in the app switcher and under a system prompt. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  presence(): Presence;
  onChange(listener: (presence: Presence) => void): Stop;
  /** Runs `work`, and postpones the app's suspension for it. iOS grants about 30 seconds. */
  runWithBackgroundTime<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs `work`, and stops the screen from locking by itself meanwhile. */
  runWithScreenOn<Result>(work: () => Promise<Result>): Promise<Result>;
}
