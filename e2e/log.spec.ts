import { expect, test } from './support/fixtures';

const TRANSITION_MS = 600;

test.beforeEach(async ({ app }) => {
  await app.open({ sample: 'sixMonths' });
  await app.openTab('Log');
});

test('scrolling loads older sessions beyond the first page', async ({ page }) => {
  await page.getByTestId('log-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByRole('heading', { name: /October 2026/ }).first()).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [50], timeout: 60_000 });
});

test('tapping the backdrop closes a sheet', async ({ app, page }) => {
  await app.press(/^Area filter/);
  await page.waitForTimeout(TRANSITION_MS);

  await page.mouse.click(195, 100);

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('dragging a sheet down closes it', async ({ app, page }) => {
  await app.press(/^Area filter/);
  await page.waitForTimeout(TRANSITION_MS);

  await page.getByRole('heading', { name: 'Area' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('the list renders no further rows while a session covers it', async ({ page }) => {
  const rows = page.locator('[data-testid=log-list] [role=button]');
  await rows.first().click();
  await page.waitForTimeout(TRANSITION_MS);

  expect(await rows.count()).toBeLessThan(40);
});
