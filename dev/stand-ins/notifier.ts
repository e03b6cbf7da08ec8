import type { Notifier } from '@/services/ports/notifier';

import type { Basics } from './basics';

// TODO: not built yet.
export function createDevNotifier(_: Basics): Notifier {
  return {};
}
