import type { NativeProjects } from '@/scripts/check-native/projects';

// TODO: not built yet.
export function expectBilling(_: NativeProjects): void {}
