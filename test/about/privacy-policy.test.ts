import { readFileSync } from 'node:fs';

import { LIMITS } from '@/constants/limits';
import { POLICY_PATH, renderPrivacyPolicy } from '@/scripts/make-privacy-policy/render';

test('the policy in the repository is the one that the app shows', () => {
  expect(readFileSync(POLICY_PATH, 'utf8')).toBe(renderPrivacyPolicy());
});

test('the policy states the retention period of the Trash', () => {
  expect(renderPrivacyPolicy()).toContain(`in the Trash for ${LIMITS.trashDays} days`);
});
