import { toLocalDate, toTimeOfDay } from '@/domain/localDate';
import { press, typeText } from '@tests/support/interactions';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

const STEP = buildStep({ name: 'Retinol', timeOfDay: '21:00', endDate: '2027-01-13' });

function getEvents({ services }: RenderedApp): string[] {
  return services.calendar
    .getAllEvents()
    .map(({ id, startAt }) => `${id} ${toLocalDate(startAt)} ${toTimeOfDay(startAt)}`);
}

async function openRoutineEditor(): Promise<void> {
  await press(/^Evening routine/);
}

it('moves the calendar events with the time of their step and leaves no duplicate', async () => {
  const app = await renderApp({
    records: { routines: [buildRoutine({ name: 'Evening routine', steps: [STEP] })] },
  });
  await press('All routines');
  await openRoutineEditor();
  await press('Calendar sync', 'switch');
  await press('Save routine');
  expect(getEvents(app)).toEqual([
    'event-1 2027-01-11 21:00',
    'event-2 2027-01-12 21:00',
    'event-3 2027-01-13 21:00',
  ]);

  await openRoutineEditor();
  await press(/^Retinol/);
  await press(/^Time/);
  await typeText('Time (HH:mm)', '22:30');
  await press('Done');
  await press('Update step');
  await press('Save routine');

  expect(getEvents(app)).toEqual([
    'event-1 2027-01-11 22:30',
    'event-2 2027-01-12 22:30',
    'event-3 2027-01-13 22:30',
  ]);
});
