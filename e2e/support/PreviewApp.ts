import type { Page } from '@playwright/test';

import type { Dataset } from '@/domain/records/collections';
import type { SampleName } from '@dev/sampleData/samples';

/** Monday 11 January 2027, 08:04 in the browser's time zone, UTC. */
const DEFAULT_NOW = '2027-01-11T08:04:00Z';
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface OpenOptions {
  /** Stored for a subscribed user who has finished onboarding. */
  records?: Partial<Dataset>;
  sample?: SampleName;
  now?: string;
}

/** Drives the exported development entry point. `page.evaluate` reaches its fakes as `stipple`. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  /** Without `records` or `sample`, opens a fresh install. */
  async open({ records, sample, now = DEFAULT_NOW }: OpenOptions = {}): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await this.page.goto(`${this.url}/?panel=hidden&now=${now}`);
    await this.page.waitForFunction(() => 'stipple' in globalThis);
    if (sample) await this.page.evaluate((name) => stipple.loadSample(name), sample);
    if (records) await this.page.evaluate((dataset) => stipple.loadRecords(dataset), records);
    await this.page.locator('[role=button], [role=tab]').first().waitFor();
  }

  async press(
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button',
  ): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  openTab(name: string): Promise<void> {
    return this.press(name, 'tab');
  }

  typeText(label: string | RegExp, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Moves the app's clock to the ISO 8601 instant `now`. */
  async setNow(now: string): Promise<void> {
    await this.page.evaluate((timestamp) => stipple.fakes.clock.setNow(timestamp), Date.parse(now));
  }

  /** What a reload would load. */
  readStoredRecords(): Promise<Dataset> {
    return this.page.evaluate(() => stipple.readStoredRecords());
  }
}
