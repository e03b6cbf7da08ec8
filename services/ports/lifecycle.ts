import type { Stop } from './clock';

/** iOS is `inactive` in the app switcher and under a system prompt. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  presence(): Presence;
  onChange(listener: (presence: Presence) => void): Stop;
}
