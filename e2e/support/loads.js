import { expect, test as base } from './fixtures';

/** Drives the Loads tab, which lists the demo loads. */
function createLoadsDriver(page, app) {
  const cards = page.getByRole('group', { name: /, [A-Z]{2} to .*, [A-Z]{2}$/ });

  return {
    cards,

    /** `location` changes the simulated phone, as in the Fuel tests. Returns the user's API client. */
    async open(email, location = {}) {
      const client = await app.signIn(email);
      await page.evaluate((value) => window.preview.setLocation(value), location);
      await page.getByRole('tab', { name: 'Loads' }).click();
      return client;
    },

    async chooseFilter(chipName, optionName) {
      await app.pressButton(chipName);
      await page.getByRole('radio', { name: optionName }).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },

    toggleFilter: (name) => page.getByRole('checkbox', { name }).click(),

    async openBestLoad() {
      await cards.first().getByRole('button').first().click();
      await expect(app.getText('Broker’s credit')).toBeVisible();
    },
  };
}

/** Adds the fixtures `loads`, the tab's driver, and `carrier`, a new one with its `email` and `driverEmail`. */
export const test = base.extend({
  loads: ({ page, app }, provide) => provide(createLoadsDriver(page, app)),
  carrier: async ({ api }, provide) => provide(await api.createCarrier()),
});
