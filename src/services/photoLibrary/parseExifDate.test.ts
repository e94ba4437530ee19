import { parseExifDate } from './parseExifDate';

test('reads a date without an offset in the device time zone', () => {
  expect(parseExifDate({ DateTimeOriginal: '2026:11:09 08:30:15' })).toBe(
    new Date(2026, 10, 9, 8, 30, 15).getTime(),
  );
});

test('prefers the capture date to the modification date', () => {
  const exif = { DateTime: '2027:01:01 00:00:00', DateTimeOriginal: '2026:11:09 08:30:00' };

  expect(parseExifDate(exif)).toBe(new Date(2026, 10, 9, 8, 30).getTime());
});

test('falls back to the modification date', () => {
  expect(parseExifDate({ DateTime: '2026:11:09 08:30:00', OffsetTime: '-05:00' })).toBe(
    Date.parse('2026-11-09T13:30:00Z'),
  );
});

test.each([undefined, '', '0000:00:00 00:00:00', '2026:13:40 08:30:00', 20261109])(
  'returns undefined for DateTimeOriginal %j',
  (value) => {
    expect(parseExifDate({ DateTimeOriginal: value })).toBeUndefined();
  },
);
