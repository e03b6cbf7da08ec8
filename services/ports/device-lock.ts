export interface AuthenticationPrompt {
  readonly message: string;
  readonly cancelLabel: string;
}

export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed';

export interface DeviceLock {
  /** Whether the device has a passcode, PIN or pattern, with or without biometrics. */
  hasPasscode(): Promise<boolean>;
  /** Prompts for biometrics and falls back to the passcode. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** While enabled, the app switcher's preview shows none of the app's content. */
  setScreenProtection(isEnabled: boolean): Promise<void>;
}
