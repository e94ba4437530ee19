import type { PreviewApp } from '../support/PreviewApp';
import { test } from '../support/fixtures';

async function openSettings(app: PreviewApp): Promise<void> {
  await app.open({ sample: 'sixMonths' });
  await app.press('Settings');
}

test('backup and restore', async ({ app, page, capture }) => {
  await openSettings(app);
  await app.press(/^Backup/);
  await capture('backup');
  await app.press('Create backup');
  await app.press(/saved this code/, 'checkbox');
  await capture('backup-recovery-code');
  await app.press('Copy code');
  const recoveryCode = await page.evaluate(() => stipple.fakes.clipboard.getText());

  // Delays the first decryption, so that the progress stays on screen.
  await page.evaluate(() => {
    const { subtle } = crypto;
    const decrypt = subtle.decrypt.bind(subtle);
    subtle.decrypt = (...args) => {
      subtle.decrypt = decrypt;
      return new Promise((resolve) => setTimeout(() => resolve(decrypt(...args)), 6000));
    };
  });
  await app.press('Continue');
  await page.getByText('50%').waitFor();
  await capture('backup-progress');
  await page.getByText('Save your backup').waitFor();
  await capture('backup-ready');
  const download = page.waitForEvent('download');
  await app.press('Save to a folder');
  const backupPath = test.info().outputPath((await download).suggestedFilename());
  await (await download).saveAs(backupPath);
  await capture('backup-done');
  await app.press('Done');

  await app.press(/^Backup/);
  await app.press(/^Show recovery code/);
  await capture('backup-show-code');
  await app.press('Close');
  await app.press('Back');

  await page.evaluate(() => stipple.fakes.secureStorage.removeValue('recoveryCode'));
  await app.press(/^Restore a backup/);
  const chooseFile = async (path: string) => {
    const fileChooser = page.waitForEvent('filechooser');
    await app.press('Choose backup file');
    await (await fileChooser).setFiles(path);
  };
  await capture('restore');
  await chooseFile('package.json');
  await capture('restore-error');
  await chooseFile(backupPath);
  await app.typeText('Recovery code', recoveryCode.slice(0, -2));
  await app.press('Open backup');
  await capture('restore-code');
  await app.typeText('Recovery code', recoveryCode);
  await app.press('Open backup');
  await page.getByText('Backup from').waitFor();
  await capture('restore-preview');
  await app.press('Restore this backup');
  await capture('restore-confirmation');
  await app.press('Replace everything');
  await page.getByText('Backup restored').waitFor();
  await capture('restore-done');
});

test('app lock and delete all', async ({ app, page, capture }) => {
  await openSettings(app);
  await app.press('App lock', 'switch');
  await page.getByText('Delete all data').scrollIntoViewIfNeeded();
  await capture('settings-data');
  await app.press('Delete all data');
  await capture('delete-all');
  await page.evaluate(() => {
    stipple.fakes.deviceAuthentication.setResult('failed');
    stipple.fakes.appLifecycle.setState('background');
    stipple.fakes.appLifecycle.setState('active');
  });
  await capture('app-lock');
});

test('backup reminder', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await page.evaluate(() => stipple.fakes.clock.advance(31 * 86_400_000));
  await page.getByText('Back up your records').scrollIntoViewIfNeeded();
  await capture('backup-reminder');
});
