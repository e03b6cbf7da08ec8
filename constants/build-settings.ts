/** Where docs/privacy-policy.md is hosted. Empty in a build without the setting. */
export const PRIVACY_POLICY_URL: string = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '';
