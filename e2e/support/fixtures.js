import { test as base, expect } from '@playwright/test';

import { createApi } from './api';
import { createAppDriver } from './app';
import { captureScreen } from './screenshots';
import { serverUrl } from './settings';
import { createConsoleDriver } from './staffConsole';

export { getDemoEmail } from './api';
export { expect };

export const test = base.extend({
  api: ({ request }, provide) => provide(createApi(request, serverUrl)),

  /** Drives the preview, and fails the test if the app throws. */
  app: async ({ page, api }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await provide(createAppDriver(page, api));
    expect(uncaughtErrors).toEqual([]);
  },

  /** Drives the staff console. Call `staff.signIn()` first. */
  staff: async ({ browser, api }, provide) => {
    const driver = await createConsoleDriver(browser, api);
    await provide(driver);
    await driver.close();
  },

  /** `capture('<screen>-<state>')` writes the screenshots of the current screen. */
  capture: ({ page, app }, provide) => provide((name, options) => captureScreen(page, app, name, options)),
});
