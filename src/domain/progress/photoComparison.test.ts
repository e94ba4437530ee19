import { buildPhoto } from '@tests/support/photoFixtures';
import { buildSession, NOW } from '@tests/support/records';

import { BUILTIN_TYPES } from '../builtinTreatmentTypes';
import { DAY_MS, MINUTE_MS, toTimestamp } from '../localDate';
import type { PhotoKind } from '../records/photo';
import { countDaysApart, createPhotoPair, isTreatmentBetween } from './photoComparison';

const TREATMENT = buildSession({ id: 'treatment' });

function buildSessionPhoto(sessionId: string, kind: PhotoKind, takenAt: number) {
  return { ...buildPhoto(`${sessionId}-${kind}`, { kind, takenAt }), sessionId };
}

const PAST_CHECK_IN = buildSessionPhoto('past', 'checkin', NOW - 7 * DAY_MS);
const LATER_CHECK_IN = buildSessionPhoto('later', 'checkin', NOW + 7 * DAY_MS);

test('a pair is ordered by date, whatever the order of selection', () => {
  expect(createPhotoPair(LATER_CHECK_IN, PAST_CHECK_IN).earlier).toBe(PAST_CHECK_IN);
});

test('days apart are calendar days', () => {
  const earlier = buildSessionPhoto('first', 'before', toTimestamp('2027-01-10', '23:50'));
  const later = buildSessionPhoto('second', 'after', toTimestamp('2027-01-11', '00:10'));

  expect(countDaysApart({ earlier, later })).toBe(1);
});

describe('isTreatmentBetween', () => {
  test('includes a treatment between two check-ins', () => {
    const pair = createPhotoPair(PAST_CHECK_IN, LATER_CHECK_IN);

    expect(isTreatmentBetween(TREATMENT, pair)).toBe(true);
  });

  test('excludes a check-in', () => {
    const checkIn = buildSession({ treatmentTypeId: BUILTIN_TYPES.checkIn.id });

    expect(isTreatmentBetween(checkIn, createPhotoPair(PAST_CHECK_IN, LATER_CHECK_IN))).toBe(false);
  });

  test('includes the session of an earlier before photo that was taken in its form', () => {
    const beforePhoto = buildSessionPhoto('treatment', 'before', NOW + MINUTE_MS);

    expect(isTreatmentBetween(TREATMENT, createPhotoPair(beforePhoto, LATER_CHECK_IN))).toBe(true);
  });

  test('excludes the session of a later before photo', () => {
    const beforePhoto = buildSessionPhoto('treatment', 'before', NOW + MINUTE_MS);

    expect(isTreatmentBetween(TREATMENT, createPhotoPair(PAST_CHECK_IN, beforePhoto))).toBe(false);
  });

  test('excludes the session of an earlier after photo', () => {
    const afterPhoto = buildSessionPhoto('treatment', 'after', NOW - MINUTE_MS);

    expect(isTreatmentBetween(TREATMENT, createPhotoPair(afterPhoto, LATER_CHECK_IN))).toBe(false);
  });
});
