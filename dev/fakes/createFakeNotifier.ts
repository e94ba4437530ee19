import type { Notifier } from '@/services/notifier/Notifier';

export function createFakeNotifier(): Notifier {
  return {};
}
