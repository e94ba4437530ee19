import type { RoutineStep } from '@/domain/records/routine';
import { toWeekdayMask } from '@/domain/schedule/weekdays';
import { buildStep } from '@tests/support/routineFixtures';

import { createFormatter } from './createFormatter';
import { describeDoseSequence, describeSchedule, describeTitration } from './scheduleDescriptions';

const formatter = createFormatter({
  languageTag: 'en-GB',
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
  timeZone: 'UTC',
});

describe('describeSchedule', () => {
  it.each<[string, Partial<RoutineStep>]>([
    ['Every day at 08:00', {}],
    ['Every 3 days at 08:00', { recurrence: 'every_n', everyN: 3 }],
    ['Every Monday at 08:00', { recurrence: 'every_n', everyN: 7 }],
    [
      'Every 2 weeks on Wednesday at 08:00, from 13 Jan',
      { recurrence: 'every_n', everyN: 14, startOffsetDays: 2 },
    ],
    [
      'Every 3.5 days, alternating 20:00 and 08:00',
      { recurrence: 'every_n', everyN: 3.5, timeOfDay: '20:00' },
    ],
    [
      'Every Monday, Thursday and Sunday at 08:00',
      { recurrence: 'weekdays', weekdays: toWeekdayMask([0, 1, 4]) },
    ],
    ['90 days after the last session, at 08:00', { recurrence: 'after_last_session', everyN: 90 }],
    [
      'Every day at 08:00, 5 days on and 2 days off, until 8 Mar',
      { cycle: { onDays: 5, offDays: 2 }, endDate: '2027-03-08' },
    ],
  ])('says "%s"', (expectedText, step) => {
    const context = { startDate: '2027-01-11', today: '2027-01-11', formatter };
    expect(describeSchedule(buildStep(step), context)).toBe(expectedText);
  });
});

describe('a titration', () => {
  const step = buildStep({
    titration: [{ dose: 2.5, lengthDays: 28 }, { dose: 5, lengthDays: 10 }, { dose: 7.5 }],
  });

  it('is described with the length of each phase', () => {
    expect(describeTitration(step, formatter)).toBe(
      '2.5 mg for 4 weeks, then 5 mg for 10 days, then 7.5 mg',
    );
  });

  it('is abbreviated to its doses', () => {
    expect(describeDoseSequence(step, formatter)).toBe('2.5 → 5 → 7.5 mg');
  });
});
