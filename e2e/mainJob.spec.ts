import { expect, test } from './support/fixtures';

test('a logged dose and its deduction survive a reload', async ({ app, page }) => {
  await app.open();
  for (const label of ['Get started', 'I understand and accept', 'Skip', 'Start trial'])
    await app.press(label);

  await app.openTab('Vials');
  await app.press('Add vial');
  await app.typeText('Product name', 'BPC-157');
  await app.typeText('Amount', '5');
  await app.typeText('Diluent', '2');
  await app.press('Save vial');

  await app.openTab('Log');
  await app.press('New session');
  await app.press('Peptide', 'radio');
  await app.press(/^Vial/);
  await app.press(/^BPC-157/, 'radio');
  await app.typeText('Dose', '250');
  await app.press('mcg', 'radio');
  await expect(page.getByText('0.10 mL', { exact: true })).toBeVisible();
  await expect(page.getByText('10 syringe units', { exact: true })).toBeVisible();
  await app.press('Save session');
  await expect(page.getByText('Session saved')).toBeVisible();

  await page.reload();
  await app.openTab('Log');
  await expect(page.getByRole('button', { name: /^BPC-157, 250 mcg/ }).last()).toBeVisible();
  await app.openTab('Vials');
  await expect(page.getByText('4.75 of 5 mg left')).toBeVisible();
});
