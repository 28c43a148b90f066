import { test as base } from './fixtures';

/** Drives the Fuel tab. */
function createFuelDriver(page, app) {
  const list = page.getByRole('group', { name: 'Fuel stops' });
  /** Changes the simulated phone: `access` (granted, denied or noFix), `placeName` and `hasMapTiles`. */
  const setLocation = (changes) => page.evaluate((value) => window.preview.setLocation(value), changes);

  return {
    map: page.getByRole('group', { name: 'Map of diesel prices' }),
    rows: list.getByRole('button', { name: /\$\d\.\d{3}/ }),
    setLocation,

    async open(email, location = {}) {
      await app.signIn(email);
      await setLocation(location);
      await page.getByRole('tab', { name: 'Fuel' }).click();
    },

    /** Types `text` as the destination, and picks the suggestion `cityName`. */
    async chooseDestination(text, cityName) {
      await app.pressButton(/^(Where to\?|Change route)/);
      await app.getField('Destination').fill(text);
      await app.pressButton(cityName);
    },
  };
}

/** Adds the fixtures `fuel`, the tab's driver, and `email`, the owner of a new carrier. */
export const test = base.extend({
  fuel: ({ page, app }, provide) => provide(createFuelDriver(page, app)),
  email: async ({ api }, provide) => provide((await api.createCarrier()).email),
});
