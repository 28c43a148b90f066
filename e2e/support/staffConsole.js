import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { expectNoViolations } from './screenshots';
import { rootDirectory } from './settings';

const VIEWPORT = { width: 1440, height: 900 };
const COLOR_SCHEMES = ['light', 'dark'];

/** Drives the staff console in a desk-sized window of its own, beside the app's. */
export async function createConsoleDriver(browser, api) {
  const context = await browser.newContext({ baseURL: api.serverUrl, viewport: VIEWPORT });
  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => message.text().includes('Content Security Policy') && problems.push(message.text()));
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();

  return {
    page,
    pressButton,

    /** Signs a new staff user in through the three real forms. `onStep` runs on each before it is filled. */
    async signIn(onStep) {
      const { email } = await api.post('/dev/fixtures/staff');
      const readCodes = () => api.get('/dev/staff/codes', { email });
      const steps = [
        { label: 'Work e-mail', button: 'Send code', getValue: () => email },
        { label: 'E-mail code', button: 'Continue', getValue: async () => (await readCodes()).emailCode },
        { label: 'Authenticator code', button: 'Sign in', getValue: async () => (await readCodes()).totpCode },
      ];
      await page.goto('/staff');
      for (const [index, { label, button, getValue }] of steps.entries()) {
        await page.getByLabel(label).waitFor();
        await onStep?.(index);
        await page.getByLabel(label).fill(await getValue());
        await pressButton(button);
      }
      await page.waitForURL('/staff/review');
    },

    /** Writes `screenshots/console/<name>.png` and its dark variant, and runs axe on both. */
    async capture(name, { fullPage = false } = {}) {
      await page.waitForLoadState('networkidle');
      await page.mouse.move(0, 0);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        const directory = path.join(
          rootDirectory,
          'screenshots',
          'console',
          colorScheme === 'light' ? '' : colorScheme,
        );
        await page.screenshot({ path: path.join(directory, `${name}.png`), fullPage, caret: 'initial' });
        await expectNoViolations(new AxeBuilder({ page }), `${name} (${colorScheme})`);
      }
      await page.emulateMedia({ colorScheme: 'light' });
    },

    /** Fails the test if a page threw or broke the content security policy. */
    async close() {
      await context.close();
      expect(problems).toEqual([]);
    },
  };
}
