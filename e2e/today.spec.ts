import { expect, test } from './support/fixtures';

test('a swipe on the week strip opens the same weekday of the next week', async ({ app, page }) => {
  await app.open({ sample: 'sixMonths' });
  const strip = await page.getByRole('tablist', { name: 'Days' }).boundingBox();
  if (!strip) throw new Error('The week strip has no bounding box');
  const y = strip.y + strip.height / 2;

  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(100, y, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('tab', { name: /^Monday 18 January/, selected: true })).toBeVisible();
});

test('a double click on Log all logs one routine once', async ({ app, page }) => {
  await app.open({ sample: 'sixMonths' });
  const { sessions } = await app.readStoredRecords();

  await page.getByRole('button', { name: 'Log all, Evening routine' }).dblclick({ delay: 80 });

  await expect(page.getByText('3 steps logged')).toBeVisible();
  expect((await app.readStoredRecords()).sessions).toHaveLength(sessions.length + 3);
});
