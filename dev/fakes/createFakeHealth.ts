import type { Health } from '@/services/health/Health';

export function createFakeHealth(): Health {
  return {};
}
