import { MINUTE_MS, toLocalDate } from '@/domain/localDate';
import type { LocalDate, Timestamp } from '@/domain/records/fields';

import { usePausableSnapshot } from './usePausableSnapshot';
import { useServices } from './useServices';

/** The start of the current minute. */
export function useNow(): Timestamp {
  const { clock } = useServices();
  return usePausableSnapshot(
    clock.subscribe,
    () => Math.floor(clock.getNow() / MINUTE_MS) * MINUTE_MS,
  );
}

export function useToday(): LocalDate {
  const { clock } = useServices();
  return usePausableSnapshot(clock.subscribe, () => toLocalDate(clock.getNow()));
}
