import { addLocalDays, toTimestamp } from '../localDate';
import { parseWallMinute, resolveWallMinute } from './wallClock';

// The tested zones skip 02:15 on one day of the year, and repeat 01:45 or 02:45 on another.
test.each(['00:00', '01:45', '02:15', '02:45', '23:59'])(
  'resolveWallMinute agrees with toTimestamp at %s on every day of a year',
  (timeOfDay) => {
    const dates = Array.from({ length: 366 }, (_, index) => addLocalDays('2028-01-01', index));

    expect(dates.map((date) => resolveWallMinute(parseWallMinute(`${date}T${timeOfDay}`)))).toEqual(
      dates.map((date) => toTimestamp(date, timeOfDay)),
    );
  },
);
