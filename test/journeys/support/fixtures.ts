import { test as baseTest, expect } from '@playwright/test';

import { startAppServer, type AppServer } from './appServer';
import { openDevice, type Device, type DeviceOptions } from './device';

export { expect };

interface Fixtures {
  /** The real server, on a database of this test's own. */
  server: AppServer;
  /** A console error on any opened device fails the test. */
  openDevice: (options?: DeviceOptions) => Promise<Device>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  async server({}, runTest) {
    const server = await startAppServer(process.env.WEB_EXPORT_DIRECTORY);
    await runTest(server);
    await server.stop();
  },

  async openDevice({ browser, server }, runTest) {
    const devices: Device[] = [];
    await runTest(async ({ account, ...contextOptions } = {}) => {
      const device = await openDevice(browser, server, contextOptions);
      // Registered before the sign-in, so that a crash during it is reported with its cause.
      devices.push(device);
      if (account) await device.signIn(account.email);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    const consoleErrors = devices.flatMap((device) => device.consoleErrors);
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});
