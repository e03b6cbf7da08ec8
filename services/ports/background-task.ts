export interface BackgroundTask {
  /** Asks the system to run the entry's task periodically while the app is closed. Idempotent. */
  register(): Promise<void>;
}
