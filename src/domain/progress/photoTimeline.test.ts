import { buildPhoto } from '@tests/support/photoFixtures';
import { buildSession } from '@tests/support/records';

import { toTimestamp } from '../localDate';
import {
  createTimelineRows,
  getUndatedPhotoTime,
  listSessionPhotos,
  type TimelinePeriod,
} from './photoTimeline';

const DATES = ['2026-12-31', '2027-01-03', '2027-01-04', '2027-01-05'];

function summarizeRows(period: TimelinePeriod) {
  const photos = DATES.map((date) => buildPhoto(date, { takenAt: toTimestamp(date, '23:30') }));
  const sessionPhotos = listSessionPhotos([buildSession({ photos })]);
  return createTimelineRows(sessionPhotos, { period, firstWeekday: 1, columnCount: 2 }).map(
    (row) => (row.type === 'header' ? row.startDate : row.photos.map((photo) => photo.id)),
  );
}

test('months are split into rows, newest first', () => {
  expect(summarizeRows('month')).toEqual([
    '2027-01-01',
    ['2027-01-05', '2027-01-04'],
    ['2027-01-03'],
    '2026-12-01',
    ['2026-12-31'],
  ]);
});

test('a week can span two years', () => {
  expect(summarizeRows('week')).toEqual([
    '2027-01-04',
    ['2027-01-05', '2027-01-04'],
    '2026-12-28',
    ['2027-01-03', '2026-12-31'],
  ]);
});

test('at equal times, a before photo precedes an after photo', () => {
  const photos = [buildPhoto('after', { kind: 'after' }), buildPhoto('before')];

  expect(listSessionPhotos([buildSession({ photos })])).toMatchObject([
    { id: 'before' },
    { id: 'after' },
  ]);
});

test.each([
  ['before', 900, 100],
  ['after', 900, 900],
  ['after', 100, 500],
] as const)('an undated %s photo added at %d is dated %d', (kind, addedAt, expectedTime) => {
  const session = { occurredAt: 100, photos: [buildPhoto('existing', { takenAt: 500 })] };

  expect(getUndatedPhotoTime(kind, session, addedAt)).toBe(expectedTime);
});
