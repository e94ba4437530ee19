import { test } from '../support/fixtures';

test('log', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await app.openTab('Log');
  await capture('log');

  await app.press(/^Treatment filter/);
  await capture('log-treatment-filter');
  await app.press('Muscle relaxant', 'radio');
  await capture('log-filtered');

  await page.getByRole('searchbox').fill('nothing like this');
  await capture('log-no-matches');
  await app.press('Clear filters');

  await app.press(/^Product filter/);
  await capture('log-product-filter');
  await app.press('Close');

  await page.getByRole('searchbox').fill('missed');
  await capture('log-missed');
  await page
    .getByRole('button', { name: /, Missed, / })
    .first()
    .click();
  await capture('log-missed-item');
  await app.press('Skip');
  await capture('log-skipped');
});

test('empty log', async ({ app, capture }) => {
  await app.open({ records: {} });
  await app.openTab('Log');
  await capture('log-empty');
});
