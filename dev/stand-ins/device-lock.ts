import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceLock,
} from '@/services/ports/device-lock';

import type { Basics } from './basics';
import { createKnob } from './knob';

import './device-lock.css';

export const PASSCODE_STATES = ['set', 'not set', 'locked out'] as const;

export const passcodeState = createKnob<(typeof PASSCODE_STATES)[number]>('passcode', 'set');

function showPrompt({ message }: AuthenticationPrompt): Promise<AuthenticationResult> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.id = 'dev-lock-prompt';
  dialog.ariaLabel = 'Simulated device lock';
  dialog.innerHTML = `
    <h2></h2>
    <p>Simulates Face ID, a fingerprint or the passcode.</p>
    <form method="dialog">
      <button value="cancel">Cancel</button>
      <button value="unlock">Unlock</button>
    </form>`;
  dialog.querySelector('h2')!.textContent = message;
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'unlock' ? 'authenticated' : 'cancelled');
    });
  });
}

export function createDevDeviceLock({ lifecycle }: Basics): DeviceLock {
  let isScreenProtected = false;
  lifecycle.onChange((presence) => {
    document.body.classList.toggle('dev-protected', isScreenProtected && presence !== 'active');
  });
  return {
    hasPasscode: async () => passcodeState.get() !== 'not set',
    authenticate: async (prompt) => (passcodeState.get() === 'set' ? showPrompt(prompt) : 'failed'),
    async setScreenProtection(isEnabled) {
      isScreenProtected = isEnabled;
    },
  };
}
