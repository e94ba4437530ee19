import { ZINC_PRODUCT, buildZincSession } from '@tests/support/healthFixtures';

import type { PreviewApp } from '../support/PreviewApp';
import { test } from '../support/fixtures';

async function openSettings(app: PreviewApp): Promise<void> {
  const session = buildZincSession({ occurredAt: Date.parse('2027-01-10T08:00:00Z') });
  await app.open({ records: { products: [ZINC_PRODUCT], sessions: [session] } });
  await app.openTab('Log');
  await app.press('Settings');
}

test('settings', async ({ app, page, capture }) => {
  await openSettings(app);
  await capture('settings');
  await app.press('Default dose unit, mg');
  await capture('settings-dose-unit');
  await app.press('mcg, Micrograms', 'radio');
  for (const name of ['Appearance', 'About']) {
    await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
    await capture(`settings-${name.toLowerCase()}`);
  }
  await app.press('Privacy policy');
  await capture('settings-privacy-policy');
});

test('read-only', async ({ app, page, capture }) => {
  await openSettings(app);
  await page.evaluate(() => stipple.fakes.entitlement.setAccount('expired'));
  await app.press('Restore subscription');
  await capture('settings-read-only');
});

test('health', async ({ app, page, capture }) => {
  await openSettings(app);
  await page.evaluate(() => stipple.fakes.health.setBehavior('deny'));
  await app.press('Sync with Apple Health', 'switch');
  await page
    .getByRole('heading', { name: 'Health' })
    .evaluate((heading) => heading.scrollIntoView());
  await capture('settings-health-denied');
  await page.evaluate(() => stipple.fakes.health.setBehavior('allow'));
  await app.press('Sync with Apple Health', 'switch');
  await app.press('What syncs');
  await capture('settings-health-sync');
});
