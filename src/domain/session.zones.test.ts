import { buildSession } from '@tests/support/records';

import { toTimeOfDay, toTimestamp } from './localDate';

test.each(['2027-01-11', '2027-07-11'])(
  'a session on %s records the UTC offset of that day',
  (date) => {
    const { occurredAt, utcOffsetMinutes } = buildSession({
      occurredAt: toTimestamp(date, '23:30'),
    });

    expect(toTimeOfDay(occurredAt, utcOffsetMinutes)).toBe('23:30');
  },
);
