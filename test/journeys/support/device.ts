import {
  DEVICE_STATE_KEY,
  parseDeviceState,
  type DeviceState,
} from '@dinkbook/dev/app/deviceState';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { getField } from '../flows';
import type { AppServer } from './appServer';
import { collectConsoleErrors } from './consoleErrors';

export interface DeviceOptions extends BrowserContextOptions {
  /** Signs in to this account, which must have a display name, and waits for Home. */
  account?: { email: string };
}

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  colorScheme: 'light',
  reducedMotion: 'reduce',
};

/** One phone: a browser context with its own storage, permissions and connectivity. */
export class Device {
  readonly consoleErrors: string[];

  constructor(
    readonly page: Page,
    private readonly server: AppServer,
  ) {
    this.consoleErrors = collectConsoleErrors(page);
  }

  /** Starts at Welcome and ends at Home. A new account needs `displayName`. */
  async signIn(email: string, displayName?: string) {
    const { page } = this;
    await getField(page, 'E-mail').fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await getField(page, 'Code').waitFor();
    await getField(page, 'Code').fill(this.server.mail.getLatestCode(email));
    if (displayName) {
      await getField(page, 'Your name').fill(displayName);
      await page.getByRole('button', { name: 'Continue' }).click();
    }
    await page.getByRole('button', { name: 'Log session' }).first().waitFor();
  }

  /** Airplane mode. The app's own files still load, as they do on a phone. */
  async setOffline(isOffline: boolean) {
    const context = this.page.context();
    if (isOffline) {
      const isAppFile = (url: URL) =>
        url.origin === this.server.appUrl && !url.pathname.startsWith('/api/');
      await context.route(isAppFile, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
    }
    await context.setOffline(isOffline);
  }

  /** Kills the app and opens it again. */
  async restartApp() {
    await this.page.reload();
  }

  /** Resolves with the number of taps that `runSteps` makes. */
  async countTaps(runSteps: () => Promise<unknown>): Promise<number> {
    const counter = await this.page.evaluateHandle(() => {
      const state = { tapCount: 0 };
      window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
      return state;
    });
    await runSteps();
    return counter.evaluate((state) => state.tapCount);
  }

  async readState(): Promise<DeviceState> {
    const json = await this.page.evaluate((key) => localStorage.getItem(key), DEVICE_STATE_KEY);
    return parseDeviceState(json);
  }

  async updateState(changes: Partial<DeviceState>) {
    const entry = [DEVICE_STATE_KEY, JSON.stringify({ ...(await this.readState()), ...changes })];
    await this.page.evaluate(([key, json]) => localStorage.setItem(key, json), entry);
  }

  /** Closes the share sheet and resolves with the text that the app gave it. */
  async takeSharedText() {
    const sheet = this.page.getByRole('dialog', { name: 'Share sheet' });
    const text = await sheet.locator('pre').textContent();
    await sheet.getByRole('button', { name: 'Close' }).click();
    return text;
  }

  /** Resolves with the external link that `runSteps` opens. The link is not requested. */
  async captureOpenedUrl(runSteps: () => Promise<unknown>): Promise<string> {
    const context = this.page.context();
    await context.route(/^https:/, (route) => route.fulfill({ contentType: 'text/html' }));
    const [tab] = await Promise.all([context.waitForEvent('page'), runSteps()]);
    await tab.waitForURL(/^https:/);
    const url = tab.url();
    await tab.close();
    return url;
  }

  async close() {
    await this.page.context().unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().close();
  }
}

export async function openDevice(
  browser: Browser,
  server: AppServer,
  { account, ...contextOptions }: DeviceOptions = {},
): Promise<Device> {
  const context = await browser.newContext({ ...PHONE_OPTIONS, ...contextOptions });
  const device = new Device(await context.newPage(), server);
  await device.page.goto(server.appUrl);
  if (account) await device.signIn(account.email);
  return device;
}
