import { buildScheduleItem } from '@tests/support/routineFixtures';

import { toTimestamp } from '../localDate';
import { getItemStatus } from './itemStatus';

it.each([
  ['07:59', 'due'],
  ['08:00', 'missed'],
])('an open 08:00 item is, at %s on the next day, %s', (timeOfDay, expectedStatus) => {
  const now = toTimestamp('2027-01-12', timeOfDay);
  expect(getItemStatus(buildScheduleItem(), false, now)).toBe(expectedStatus);
});
