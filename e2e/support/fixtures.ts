import { test as baseTest, expect } from '@playwright/test';

import { findAccessibilityViolations } from './findAccessibilityViolations';
import { PreviewApp } from './PreviewApp';
import { simulateFontScale } from './simulateFontScale';
import { startPreviewServer } from './startPreviewServer';

const TRANSITION_MS = 600;

export interface TestOptions {
  /** The phone's text size setting, where 1 is the default. */
  fontScale: number;
}

interface TestFixtures extends TestOptions {
  app: PreviewApp;
  /** Writes `screenshots/<project>/<name>.png`, and fails the test on an accessibility violation. */
  capture: (name: string) => Promise<void>;
}

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  fontScale: [1, { option: true }],

  app: async ({ page, previewUrl, fontScale }, provide) => {
    if (fontScale !== 1) await simulateFontScale(page, fontScale);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new PreviewApp(page, previewUrl));
    expect(pageErrors).toEqual([]);
  },

  capture: async ({ page }, provide, { project }) => {
    const outputDirectory = project.name.replace('screenshots-', 'screenshots/');
    await provide(async (name) => {
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({ path: `${outputDirectory}/${name}.png` });
      expect.soft(await findAccessibilityViolations(page), `violations in ${name}`).toEqual([]);
    });
  },
});

export { expect };
