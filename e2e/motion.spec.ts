import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

async function holdButton(app: PreviewApp): Promise<Locator> {
  await app.open({ records: {} });
  const button = app.page.getByRole('button', { name: 'Add a routine' });
  await button.hover();
  await app.page.mouse.down();
  return button;
}

test('a pressed button shrinks', async ({ app }) => {
  const button = await holdButton(app);

  await expect(button).toHaveCSS('transform', 'matrix(0.96, 0, 0, 0.96, 0, 0)');
});

test('a pressed button only dims with Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  const button = await holdButton(app);

  await expect(button).toHaveCSS('opacity', '0.6');
  await expect(button).toHaveCSS('transform', 'none');
});
