import { toTimestamp } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Clock } from '@/services/clock/Clock';

import { createListenerSet } from './createListenerSet';

/** Monday 11 January 2027, 08:04 local time. */
const STOPPED_CLOCK: Clock = {
  getNow: () => toTimestamp('2027-01-11', '08:04'),
  subscribe: () => () => undefined,
};

/** Follows `source` at an adjustable offset. */
export function createFakeClock(source: Clock = STOPPED_CLOCK) {
  const listeners = createListenerSet();
  let offsetMs = 0;
  source.subscribe(listeners.emit);

  function advance(durationMs: number): void {
    offsetMs += durationMs;
    listeners.emit();
  }
  const getNow = () => source.getNow() + offsetMs;

  return {
    getNow,
    subscribe: listeners.subscribe,
    advance,
    setNow: (now: Timestamp) => advance(now - getNow()),
  };
}
