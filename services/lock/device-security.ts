import { MINUTE_MS } from '@/constants/time';
import { AppError } from '@/services/errors';
import type { Language } from '@/services/language';
import type { TextKey } from '@/services/language/translate';
import type { DeviceLock } from '@/services/ports/device-lock';

/** The user can leave the app from a picker or share sheet, so their exemption expires. */
export const SYSTEM_PROMPT_TIMEOUT_MS = 2 * MINUTE_MS;

type LockName = 'app' | 'archive';

/** The device's prompt and screen protection, which App Lock and Archive Lock share. */
export interface DeviceSecurity {
  /** False on cancel. Rejects when the device cannot authenticate. */
  authenticate(messageKey: TextKey): Promise<boolean>;
  duringSystemPrompt<Result>(prompt: () => Promise<Result>): Promise<Result>;
  isSystemPromptOpen(): boolean;
  /** The screen is protected while either lock requires it. */
  requireScreenProtection(lockName: LockName, isRequired: boolean): Promise<void>;
}

export function createDeviceSecurity(
  deviceLock: DeviceLock,
  getLanguage: () => Language,
): DeviceSecurity {
  const isProtectionRequired = { app: false, archive: false };
  let promptCount = 0;

  async function duringSystemPrompt<Result>(prompt: () => Promise<Result>) {
    promptCount++;
    try {
      return await prompt();
    } finally {
      promptCount--;
    }
  }

  return {
    duringSystemPrompt,
    isSystemPromptOpen: () => promptCount > 0,
    async authenticate(messageKey) {
      // Authentication is impossible without a passcode, so the data would stay inaccessible.
      if (!(await deviceLock.hasPasscode())) return true;
      const { t } = getLanguage();
      const result = await duringSystemPrompt(() =>
        deviceLock.authenticate({ message: t(messageKey), cancelLabel: t('common.cancel') }),
      );
      if (result === 'failed') throw new AppError('lock.authenticationFailed');
      return result === 'authenticated';
    },
    requireScreenProtection(lockName, isRequired) {
      isProtectionRequired[lockName] = isRequired;
      return deviceLock.setScreenProtection(
        isProtectionRequired.app || isProtectionRequired.archive,
      );
    },
  };
}
