import { screen } from '@testing-library/react-native';

import { selectSettings } from '@/store/settings';
import { createServicesWithAccount } from '@tests/support/entitlementFixtures';
import { ZINC_PRODUCT, buildZincSession } from '@tests/support/healthFixtures';
import { openTab, press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const HEALTH_SWITCH = 'Sync with Apple Health';

async function openSettings(services = createServicesWithAccount('subscribed')) {
  const records = { products: [ZINC_PRODUCT], sessions: [buildZincSession()] };
  const app = await renderApp({ services, records });
  await openTab('Log');
  await press('Settings');
  return app;
}

test.each([
  ['Default dose unit, mg', 'mcg, Micrograms', { defaultUnit: 'mcg' }],
  ['Syringe size, 1 mL', '0.3 mL', { syringeCapacityMl: 0.3 }],
  ['Weight unit, kg', 'lb, Pounds', { weightUnit: 'lb' }],
])('row "%s" stores "%s"', async (rowName, optionName, expectedSettings) => {
  const app = await openSettings();
  await press(rowName);
  await press(optionName, 'radio');
  expect(selectSettings(await app.readStoredTables())).toMatchObject(expectedSettings);
});

test('the appearance is stored', async () => {
  const app = await openSettings();
  await press('Dark', 'radio');
  expect(selectSettings(await app.readStoredTables()).appearance).toBe('dark');
});

test('the appearance reaches the native pickers and dialogs', async () => {
  const { services } = await openSettings();
  await press('Dark', 'radio');
  expect(services.nativeAppearance.getAppearance()).toBe('dark');
});

describe('subscription', () => {
  test('a trial shows its end date', async () => {
    await openSettings(createServicesWithAccount('trial'));
    expect(screen.getByText('Ends 14 Jan')).toBeOnTheScreen();
  });

  test('Restore ends read-only mode', async () => {
    const { services } = await openSettings(createServicesWithAccount('expired'));
    services.entitlement.setAccount('subscribed');
    await press('Restore subscription');
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  test("Manage opens the store's page", async () => {
    const { services } = await openSettings();
    await press('Manage subscription');
    expect(services.systemLinks.openedUrls).toEqual([services.entitlement.getManagementUrl()]);
  });
});

describe('health sync', () => {
  test('turning it on writes earlier sessions', async () => {
    const { services } = await openSettings();
    await press(HEALTH_SWITCH, 'switch');
    expect(services.health.getSamples()).toMatchObject([{ type: 'zinc', amount: 15 }]);
  });

  test.each([
    ['deny', 'Health access is off'],
    ['unavailable', 'Apple Health isn’t available'],
  ] as const)('behavior %s leaves the switch off and says "%s"', async (behavior, text) => {
    const { services } = await openSettings();
    services.health.setBehavior(behavior);
    await press(HEALTH_SWITCH, 'switch');
    expect(screen.getByRole('switch', { name: HEALTH_SWITCH })).not.toBeChecked();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a sample without access is shown as not synced', async () => {
    const { services } = await openSettings();
    services.health.setWritableTypes(['weight']);
    await press(HEALTH_SWITCH, 'switch');
    await press('What syncs');
    expect(screen.getByText('1 change not synced yet')).toBeOnTheScreen();
  });

  test('Remove deletes the written samples after a confirmation', async () => {
    const { services } = await openSettings();
    await press(HEALTH_SWITCH, 'switch');
    await press('What syncs');
    await press(/^Remove from Apple Health/);
    await press('Remove');
    expect(services.health.getSamples()).toEqual([]);
  });
});
