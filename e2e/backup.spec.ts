import { expect, test } from './support/fixtures';

test('a backup of five years shows its progress and can be cancelled', async ({ app, page }) => {
  await app.open({ sample: 'fiveYears' });
  await app.press('Settings');
  await app.press(/^Backup/);
  await app.press('Create backup');
  await app.press(/saved this code/, 'checkbox');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  await app.press('Continue');
  await expect(page.getByRole('progressbar', { name: 'Backing up' })).toBeVisible();
  await app.press('Cancel');

  await expect(page.getByRole('button', { name: 'Create backup' })).toBeVisible();
  expect(await page.evaluate(() => stipple.fakes.fileExchange.getTemporaryFileNames())).toEqual([]);
});
