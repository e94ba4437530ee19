import type { PreviewApp } from '../support/PreviewApp';
import { test } from '../support/fixtures';

async function openPaywall(app: PreviewApp, configure?: () => void): Promise<void> {
  await app.open();
  await app.press('Get started');
  await app.press('I understand and accept');
  if (configure) await app.page.evaluate(configure);
  await app.press('Skip');
}

test('onboarding', async ({ app, capture }) => {
  await app.open();
  await capture('onboarding-welcome');
  await app.press('Get started');
  await capture('onboarding-notice');
  await app.press('I understand and accept');
  await capture('onboarding-reminders');
});

test('paywall', async ({ app, page, capture }) => {
  await openPaywall(app);
  await capture('paywall');
  await app.press('Restore');
  await capture('paywall-nothing-to-restore');
  for (const behavior of ['cancel', 'refuse', 'pending', 'slow'] as const) {
    await page.evaluate((value) => stipple.fakes.entitlement.setBehavior(value), behavior);
    await app.press('Start trial');
    await capture(`paywall-${behavior}`);
  }
});

test('paywall offline', async ({ app, page, capture }) => {
  await openPaywall(app, () => stipple.fakes.network.setOnline(false));
  await capture('paywall-offline');
  await page.evaluate(() => {
    stipple.fakes.network.setOnline(true);
    stipple.fakes.entitlement.setAccount('expired');
    stipple.fakes.entitlement.setBehavior('slow');
  });
  await app.press('Try again');
  await capture('paywall-loading');
  await page.getByRole('button', { name: 'Subscribe' }).waitFor();
  await capture('paywall-without-trial');
});
