import type { Session } from '@/domain/records/session';
import { buildSession } from '@tests/support/records';

import { test } from '../support/fixtures';

const SNAPSHOT_DELAY_MS = 4000;

test('recovery', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await page.waitForTimeout(SNAPSHOT_DELAY_MS);
  await page.evaluate(() => stipple.corruptSessions());
  await page.getByText('Your records didn’t open').waitFor();
  await capture('recovery');
  await app.press('Recover records');
  await capture('recovery-confirmation');
});

test('locked recovery', async ({ app, page, capture }) => {
  await app.open({ records: {} });
  await page.evaluate(() =>
    stipple.restartApp(() => stipple.fakes.storage.setValue('manifest', 'corrupt')),
  );
  await page.getByText('Unlock to recover').waitFor();
  await capture('recovery-locked');
  await page.evaluate(() => stipple.fakes.deviceAuthentication.setResult('failed'));
  await app.press('Unlock to recover');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('recovery-unlock-failed');
});

test('newer format', async ({ app, page, capture }) => {
  await app.open({ records: {} });
  await page.evaluate(() =>
    stipple.restartApp(() => stipple.fakes.storage.setValue('manifest', '{"formatVersion":2}')),
  );
  await capture('recovery-newer-format');
});

test('render error', async ({ app, page, capture }) => {
  const session = { ...buildSession({ occurredAt: 0 }), dose: 'invalid', doseUnit: 'mg' };
  await app.open({ records: { sessions: [session as unknown as Session] } });
  await app.openTab('Log');
  await page.getByText('Something went wrong').waitFor();
  await capture('render-error');
});
