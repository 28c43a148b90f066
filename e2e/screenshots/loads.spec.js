import { expect } from '../support/fixtures';
import { test } from '../support/loads';

test('loads', async ({ app, loads, carrier, capture }) => {
  await loads.open(carrier.email);
  await loads.cards.first().getByRole('button', { name: /^Save/ }).click();
  await capture('loads-list');

  await loads.cards.first().getByRole('button', { name: /^Call/ }).click();
  await expect(app.getText('Give us this reference')).toBeVisible();
  await capture('loads-call');
  await app.pressButton('Close');

  await app.setOffline(true);
  await capture('loads-offline');
});

test('load filters', async ({ app, loads, carrier, capture }) => {
  await loads.open(carrier.email);
  await loads.toggleFilter('Saved');
  await expect(app.getText('No saved loads')).toBeVisible();
  await capture('loads-saved-empty');

  await loads.chooseFilter('Equipment', 'Dry van');
  await app.pressButton('Rate a mile');
  await capture('loads-rate-filter');
  await app.pressButton('Close');

  await app.pressButton('Destination');
  await app.getField('State or city').fill('Mai');
  await expect(app.getText('Maitland, FL')).toBeVisible();
  await capture('loads-destination');

  await app.pressButton('Anywhere in Maine');
  await expect(app.getText('No loads match')).toBeVisible();
  await capture('loads-no-match');
});

test('loads without location', async ({ app, loads, carrier, capture }) => {
  await loads.open(carrier.email, { access: 'denied' });
  await expect(loads.cards.first()).toBeVisible();
  await capture('loads-location-denied');

  await app.pressButton('Choose a city');
  await capture('loads-origin');

  await app.getField('City or ZIP code').fill('salt lake');
  await app.pressButton('Salt Lake City, UT');
  await expect(loads.cards.first()).toContainText('Empty');
  await capture('loads-near-city');
});

test('loads loading', async ({ app, loads, carrier, capture }) => {
  await app.stallRequests('/loads*');
  await loads.open(carrier.email);
  await capture('loads-loading');
});

test('loads error', async ({ app, loads, carrier, capture }) => {
  await app.failRequests('/loads*');
  await loads.open(carrier.email);
  await expect(app.getText('We couldn’t load this')).toBeVisible();
  await capture('loads-error');
});

test('load detail', async ({ app, loads, carrier, capture }) => {
  await loads.open(carrier.email);
  await loads.openBestLoad();
  await expect(app.getText('Diesel on the route')).toBeVisible();
  await capture('load-detail-owner', { height: 1360 });

  await app.pressButton('Back');
  await app.openScreen('LoadDetail', { loadId: 'expired' });
  await expect(app.getText('This load is gone')).toBeVisible();
  await capture('load-detail-gone');
});

test('load detail as a driver', async ({ app, loads, carrier, capture }) => {
  await loads.open(carrier.driverEmail, { access: 'denied' });
  await loads.openBestLoad();
  await expect(app.getText('Diesel on the route')).toBeVisible();
  await capture('load-detail-driver', { height: 1360 });
});
