import type { Notifier } from '@/services/ports/notifier';

// TODO: not built yet.
export function createNotifier(): Notifier {
  return {};
}
