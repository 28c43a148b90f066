import { expect } from '../support/fixtures';
import { test } from '../support/fuel';
import { LONGEST_NAME, overrideFields } from '../support/responses';

test('fuel map', async ({ app, page, fuel, email, capture }) => {
  await fuel.open(email);
  await expect(page.getByTestId('map-tiles')).toBeVisible();
  await expect(fuel.rows.first()).toBeVisible();
  await capture('fuel-nearby');

  await app.pressButton('Where to?');
  await app.getField('Destination').fill('Den');
  await expect(app.getText('Denver, CO')).toBeVisible();
  await capture('fuel-route-suggestions');

  await app.pressButton('Denver, CO');
  await expect(app.getText(/stops on the route/)).toBeVisible();
  await capture('fuel-route');

  await fuel.rows.first().click();
  await expect(app.getText('Posted price')).toBeVisible();
  await capture('fuel-station');

  await app.pressButton('Close');
  await app.pressButton('Expand or shrink the list');
  await app.pressButton('Sort by distance');
  await capture('fuel-list-expanded');

  await fuel.rows
    .filter({ hasText: / days? ago/ })
    .first()
    .click();
  await expect(app.getText('check at the pump')).toBeVisible();
  await capture('fuel-station-stale');
});

test('fuel map while loading', async ({ app, page, fuel, email, capture }) => {
  await app.stallRequests('/fuel/stations*');
  await fuel.open(email);
  await expect(page.getByTestId('map-tiles')).toBeVisible();
  await capture('fuel-loading');
});

test('fuel map without data', async ({ app, page, fuel, email, capture }) => {
  await app.failRequests('/fuel/stations*');
  await fuel.open(email, { placeName: 'Anchorage, AK' });
  await expect(app.getText('Something went wrong on our side')).toBeVisible();
  await capture('fuel-error');

  await page.unrouteAll();

  await app.pressButton('Retry');
  await expect(app.getText('no diesel prices within 150 mi')).toBeVisible();
  await capture('fuel-empty');

  await fuel.setLocation({ placeName: 'Omaha, NE' });
  await fuel.chooseDestination('Honolulu', 'Honolulu, HI');
  await expect(app.getText('no highway route')).toBeVisible();
  await capture('fuel-no-route');

  await fuel.chooseDestination('Chicago', 'Chicago, IL');
  await expect(app.getText(/stops on the route/)).toBeVisible();
  await fuel.setLocation({ hasMapTiles: false });
  await app.setOffline(true);
  await capture('fuel-offline');
});

test('fuel without location', async ({ app, page, fuel, email, capture }) => {
  await fuel.open(email, { access: 'denied' });
  await expect(page.getByTestId('map-tiles')).toBeVisible();
  await capture('fuel-location-denied');

  await app.getField('City').fill('Des');
  await expect(app.getText('Des Plaines, IL')).toBeVisible();
  await capture('fuel-location-denied-suggestions');

  await fuel.setLocation({ access: 'noFix' });
  await app.getField('City').fill('Xqzzy');
  await expect(app.getText('We can’t find that city')).toBeVisible();
  await capture('fuel-location-unavailable');
});

test('fuel plan', async ({ app, page, fuel, email, capture }) => {
  await fuel.open(email);
  await fuel.chooseDestination('Reno', 'Reno, NV');
  await app.pressButton('Fuel plan');
  await expect(app.getText('You save on this trip')).toBeVisible();
  await capture('fuel-plan', { height: 1200 });

  await app.pressButton('Change your truck’s figures');
  await app.getField('Tank (gal)').fill('10');
  await app.pressButton('Save');
  await expect(app.getText('Enter 20 to 400 gallons.')).toBeVisible();
  await capture('fuel-plan-truck');

  await app.getField('Tank (gal)').fill('20');
  await app.getField('Miles per gal').fill('2');
  await app.getField('Safety margin (gal)').fill('5');
  await app.pressButton('Save');
  await page.getByRole('radio', { name: 'Full' }).click();
  await expect(app.getText('Too far between stops')).toBeVisible();
  await capture('fuel-plan-gap');

  await app.pressButton('Back');
  await fuel.chooseDestination('Ankeny', 'Ankeny, IA');
  await app.pressButton('Fuel plan');
  await expect(app.getText('No fuel stop needed')).toBeVisible();
  await capture('fuel-plan-no-stop');
});

test('fuel plan loading and error', async ({ app, fuel, email, capture }) => {
  await fuel.open(email);
  await fuel.chooseDestination('Reno', 'Reno, NV');
  await app.stallRequests('/fuel/plan*');
  await app.pressButton('Fuel plan');
  await capture('fuel-plan-loading');

  await app.failRequests('/fuel/plan*');
  await app.getText('Full').click();
  await expect(app.getText('We couldn’t load this')).toBeVisible();
  await capture('fuel-plan-error');
});

test('fuel with the longest name', async ({ app, page, fuel, email, capture }) => {
  const amenities = ['showers', 'scale', 'parking', 'food', 'def'];
  await overrideFields(page, '/fuel/stations*', { name: LONGEST_NAME, isLocationApproximate: true, amenities });
  await fuel.open(email);
  await fuel.rows.first().waitFor();
  await capture('fuel-longest');

  await fuel.rows.first().click();
  await expect(app.getText('The pin is approximate')).toBeVisible();
  await capture('fuel-station-longest');

  await app.pressButton('Close');
  await page.getByRole('checkbox', { name: 'Repair shop' }).click();
  await expect(app.getText('No stop here has everything')).toBeVisible();
  await capture('fuel-no-match');

  await app.pressButton('Where to?');
  await expect(app.getText('Enter a destination')).toBeVisible();
  await capture('fuel-route-empty');
});
