import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './PreviewApp';
import { startPreviewServer } from './startPreviewServer';

const TRANSITION_MS = 600;

interface TestFixtures {
  app: PreviewApp;
  /** Writes `screenshots/<theme>-<width>/<name>.png`. */
  capture: (name: string) => Promise<void>;
}

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, previewUrl }, provide) => {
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
    });
  },
});

export { expect };
