/** Ends a subscription or a timer. */
export type Stop = () => void;

export interface Clock {
  now(): number;
  /** How many milliseconds the device's zone is ahead of UTC at an instant. */
  utcOffset(instant: number): number;
  after(delayMs: number, callback: () => void): Stop;
  /** The time or the time zone was set. */
  onChange(listener: () => void): Stop;
}
