import { expect } from '../support/fixtures';
import { test } from '../support/loads';
import { captureLoadingAndError, LARGEST_CENTS, LONGEST_NAME, overrideFields } from '../support/responses';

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

test('loads loading and error', async ({ app, carrier, capture }) => {
  await app.signIn(carrier.email);
  await captureLoadingAndError({ app, capture }, 'loads', '/loads*', () => app.openScreen('Loads'));
});

test('load detail loading and error', async ({ app, carrier, capture }) => {
  await app.signIn(carrier.email);
  await captureLoadingAndError({ app, capture }, 'load-detail', '/loads/*', () =>
    app.openScreen('LoadDetail', { loadId: 'unanswered' }),
  );
});

test('a load with the longest name, at a loss', async ({ page, loads, carrier, capture }) => {
  const values = {
    brokerName: LONGEST_NAME,
    origin: 'Rancho Santa Margarita, CA',
    rateCents: LARGEST_CENTS,
    profitCents: -123_456,
    isFactorable: false,
  };
  await overrideFields(page, '/loads*', values);
  await overrideFields(page, '/loads/*', values);
  await loads.open(carrier.email);
  await loads.cards.first().waitFor();
  await capture('loads-longest');

  await loads.openBestLoad();
  await capture('load-detail-longest', { height: 1360 });
});
