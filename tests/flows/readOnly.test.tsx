import { screen } from '@testing-library/react-native';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { toTimestamp } from '@/domain/localDate';
import type { Dataset } from '@/domain/records/collections';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { createServicesWithAccount, queryPaywall } from '@tests/support/entitlementFixtures';
import { openTab, press } from '@tests/support/interactions';
import { deliverNotificationAt } from '@tests/support/notifications';
import { buildPhoto } from '@tests/support/photoFixtures';
import { buildSession, buildVial } from '@tests/support/records';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

/** The tab to open, then the buttons to press. */
type CreatingPath = [name: string, tab: string, buttonNames: (string | RegExp)[]];

const VIAL = buildVial();
const INJECTION_STEP = buildStep({
  id: 'injection',
  name: 'Injection',
  treatmentTypeId: BUILTIN_TYPES.peptide.id,
  area: 'body',
  vialId: VIAL.id,
  defaultDose: 0.25,
});
const RECORDS: Partial<Dataset> = {
  vials: [VIAL],
  sessions: [buildSession({ dose: 0.25, vialId: VIAL.id, photos: [buildPhoto('photo-1')] }, VIAL)],
  routines: [
    buildRoutine({ id: 'injections', name: 'Injections', steps: [INJECTION_STEP] }),
    buildRoutine({
      id: 'evening',
      name: 'Evening',
      steps: [
        buildStep({ id: 'cleanser', name: 'Cleanser', timeOfDay: '21:00' }),
        buildStep({ id: 'retinol', name: 'Retinol', timeOfDay: '21:00' }),
      ],
    }),
    buildRoutine({
      id: 'weekly',
      name: 'Weekly',
      startDate: '2027-01-08',
      steps: [buildStep({ id: 'mask', name: 'Mask', recurrence: 'every_n', everyN: 7 })],
    }),
  ],
};

function renderReadOnlyApp(records?: Partial<Dataset>) {
  return renderApp({ services: createServicesWithAccount('expired'), records });
}

async function followPath(tab: string, buttonNames: (string | RegExp)[]): Promise<void> {
  await openTab(tab);
  for (const name of buttonNames) await press(name);
}

async function endSubscription(services: FakeServices): Promise<void> {
  services.entitlement.setAccount('expired');
  await flushAsyncWork(() => {
    services.appLifecycle.setState('background');
    services.appLifecycle.setState('active');
  });
}

describe('with records', () => {
  test.each<CreatingPath>([
    ['+ on Today', 'Today', ['New session']],
    ['logging the next dose', 'Today', ['Log dose, Injection']],
    ['Log all', 'Today', ['Log all, Evening']],
    ["logging from an item's sheet", 'Today', [/^Retinol, 21:00/, /^Log( early)?$/]],
    ['+ on Log', 'Log', ['New session']],
    ['logging a missed item', 'Log', [/^Mask, Missed/, 'Log late']],
    ['Log again', 'Log', [/^BPC-157/, 'Log again']],
    ['adding a vial while editing a session', 'Log', [/^BPC-157/, 'Edit', /^Vial/, 'Add a vial']],
    ['+ on Vials', 'Vials', ['Add vial']],
    ['logging from a vial', 'Vials', [/^BPC-157/, 'Log a dose']],
    ['copying a vial', 'Vials', [/^BPC-157/, /^Add another like this/]],
    ['moving steps to a new vial', 'Vials', [/^BPC-157/, /^Move to another vial/, /^A new vial/]],
    ['+ on Routines', 'Today', ['All routines', 'New routine']],
    ['a starter layout', 'Today', ['All routines', /^Skin cycling/]],
    ['duplicating a routine', 'Today', ['All routines', 'Options for Evening', /^Duplicate/]],
    ['+ on Progress', 'Progress', ['Add to progress', 'Photo check-in']],
    ['a check-in beside a photo', 'Progress', ['Add a check-in']],
    ['importing a file', 'Log', ['Settings', /^Import/, 'Choose a CSV file']],
    ['importing notes', 'Log', ['Settings', /^Import/, 'Paste notes']],
  ])('%s opens the paywall', async (_name, tab, buttonNames) => {
    await renderReadOnlyApp(RECORDS);
    await followPath(tab, buttonNames);
    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('one-tap logging opens the paywall', async () => {
    await renderReadOnlyApp(RECORDS);
    await press('Cleanser', 'checkbox');
    expect(queryPaywall()).toBeOnTheScreen();
  });

  test("a reminder's Log action opens the paywall", async () => {
    const { services } = await renderReadOnlyApp(RECORDS);
    const notification = await deliverNotificationAt(services, toTimestamp('2027-01-12', '08:00'));
    await flushAsyncWork(() => services.notifier.respond(notification, 'log'));
    expect(queryPaywall()).toBeOnTheScreen();
  });

  test("Log all on a reminder's checklist opens the paywall", async () => {
    const { services } = await renderReadOnlyApp(RECORDS);
    const notification = await deliverNotificationAt(services, toTimestamp('2027-01-11', '21:00'));
    await flushAsyncWork(() => services.notifier.respond(notification, 'log'));
    await press(/^Log all/);
    expect(queryPaywall()).toBeOnTheScreen();
  });
});

describe('from an empty state', () => {
  test.each<CreatingPath>([
    ['adding a routine on Today', 'Today', ['Add a routine']],
    ['logging on Log', 'Log', ['Log a session']],
    ['logging on Map', 'Map', [/^No points in the last/]],
    ['adding a vial', 'Vials', ['Add a vial']],
    ['adding a check-in', 'Progress', ['Add a check-in']],
    ['creating a routine', 'Log', ['Settings', /^Routines/, 'Create a routine']],
  ])('%s opens the paywall', async (_name, tab, buttonNames) => {
    await renderReadOnlyApp();
    await followPath(tab, buttonNames);
    expect(queryPaywall()).toBeOnTheScreen();
  });
});

test('a subscription that ends while a form is open keeps the form and says why', async () => {
  const { services } = await renderApp({ records: RECORDS });
  await followPath('Log', [/^BPC-157/, 'Log again']);
  await endSubscription(services);
  await press('Save session');
  expect(screen.getAllByText(/Stipple is read-only/)).not.toEqual([]);
  expect(screen.getByRole('button', { name: 'Save session' })).toBeOnTheScreen();
});

test('a subscription that ends during an import opens the paywall instead of importing', async () => {
  const { services } = await renderApp();
  const bytes = new TextEncoder().encode('Date,What,Dose\n2026-05-04,Peptide,1 mg');
  services.fileExchange.setPickedFile({ name: 'log.csv', bytes });
  await followPath('Log', ['Settings', /^Import/, 'Choose a CSV file', 'Continue']);
  await endSubscription(services);
  await press('Import 1 record');
  expect(queryPaywall()).toBeOnTheScreen();
});

test('an earlier import can be undone', async () => {
  const app = await renderReadOnlyApp({ sessions: [buildSession({ importId: 'import-1' })] });
  await followPath('Log', ['Settings', /^Import/, 'Undo import of 1 session', 'Remove them']);
  expect((await app.readStoredTables()).sessions.records).toEqual([]);
});
