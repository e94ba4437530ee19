import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';
import type { TestOptions } from './e2e/support/fixtures';

const PHONE_HEIGHTS = { 320: 640, 390: 844, 430: 932 };
const COLOR_SCHEMES = ['light', 'dark'] as const;

const screenshotProjects = COLOR_SCHEMES.flatMap((colorScheme) =>
  Object.entries(PHONE_HEIGHTS).map(([width, height]) => ({
    name: `screenshots-${colorScheme}-${width}`,
    testMatch: '*.screenshots.ts',
    use: { colorScheme, viewport: { width: Number(width), height }, deviceScaleFactor: 2 },
  })),
);

const largeTextProject = {
  name: 'screenshots-large-text',
  testMatch: '*.screenshots.ts',
  use: { fontScale: 2, deviceScaleFactor: 2 },
};

export default defineConfig<TestOptions>({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
  },
  projects: [{ name: 'browser', testMatch: '*.spec.ts' }, ...screenshotProjects, largeTextProject],
});
