import { randomUUID } from 'node:crypto';

import { expect, getDemoEmail, test } from '../support/fixtures';
import { createCarrierWithCard, runPump } from '../support/fuelCards';
import { captureLoadingAndError, LARGEST_CENTS, LONGEST_NAME, overrideFields } from '../support/responses';

async function openAs(app, email, screenName) {
  await app.signIn(email);
  await app.openScreen(screenName);
}

const waitForText = (app, text) => expect(app.getText(text).first()).toBeVisible();

test('card and controls', async ({ app, capture }) => {
  await openAs(app, getDemoEmail('owner'), 'FuelCard');
  await waitForText(app, 'Latest charges');
  await capture('fuel-card-active', { height: 1400 });
  await app.pressButton('Card controls');
  await capture('fuel-card-controls', { height: 1000 });
  await app.pressButton('Change');
  await capture('fuel-card-limit');
  await app.pressButton('Close');
  await app.pressButton(/Assigned to/);
  await capture('fuel-card-assignment');
});

test('charges', async ({ app, capture, page }) => {
  await openAs(app, getDemoEmail('owner'), 'FuelTransactions');
  await waitForText(app, 'Saved $');
  await capture('fuel-charges-all');
  for (const [state, name] of Object.entries({ posted: /Saved \$/, pending: /Pending/, declined: /Declined/ })) {
    await page.getByRole('button', { name }).first().click();
    await waitForText(app, 'Card charge');
    await capture(`fuel-charge-${state}`);
    await app.pressButton('Back');
  }
  await page.getByRole('radio', { name: 'Refunds' }).click();
  await waitForText(app, 'No refunds');
  await capture('fuel-charges-empty');
});

test('savings and IFTA', async ({ app, capture }) => {
  await openAs(app, getDemoEmail('owner'), 'FuelSavings');
  await waitForText(app, 'Last 6 months');
  await capture('fuel-savings-filled', { height: 1100 });
  await app.openScreen('Ifta');
  await waitForText(app, 'Share CSV');
  await capture('ifta-filled', { height: 1100 });
});

test('no savings and no gallons', async ({ app, capture }) => {
  await openAs(app, getDemoEmail('newOwner'), 'FuelSavings');
  await waitForText(app, 'No savings yet');
  await capture('fuel-savings-empty');
  await app.openScreen('Ifta');
  await waitForText(app, 'No diesel in this quarter');
  await capture('ifta-empty');
});

test('from no card to requested', async ({ app, api, capture }) => {
  await openAs(app, (await api.createCarrier()).email, 'FuelCard');
  await waitForText(app, 'No card yet');
  await capture('fuel-card-none');
  await app.pressButton('Request a card');
  await capture('fuel-card-request-form');
  await app.failRequests('/fuel/cards');
  await app.pressButton('Send request');
  await waitForText(app, 'Something went wrong on our side');
  await capture('fuel-card-request-failed');
  await app.restoreRequests();
  await app.pressButton('Send request');
  await waitForText(app, 'Request sent');
  await expect(app.getText('Card requested')).toBeHidden();
  await capture('fuel-card-requested');
});

test('offline, locked and closed', async ({ app, api, capture, page }) => {
  const { email, cardId } = await createCarrierWithCard(api);
  await runPump(api, cardId);
  await openAs(app, email, 'FuelCard');
  await waitForText(app, 'Latest charges');
  await app.setOffline(true);
  await page.getByRole('switch').click();
  await waitForText(app, 'Not locked');
  await capture('fuel-card-lock-failed');
  await app.setOffline(false);
  await app.pressButton('Retry');
  await waitForText(app, 'Card is locked');
  await capture('fuel-card-locked');
  await app.pressButton('Card controls');
  await app.pressButton('Report lost or stolen');
  await capture('fuel-card-report-lost');
  await app.pressButton('Close and replace');
  await app.pressButton('Back');
  await page.getByRole('radio', { name: /Closed/ }).click();
  await capture('fuel-card-closed');
});

test('driver', async ({ app, api, capture }) => {
  await openAs(app, getDemoEmail('driver'), 'FuelCard');
  await waitForText(app, 'Latest charges');
  await capture('fuel-card-driver', { height: 940 });
  await openAs(app, (await api.createCarrier()).driverEmail, 'FuelCard');
  await waitForText(app, 'No card yet');
  await capture('fuel-card-driver-none');
});

test('suspended', async ({ app, capture }) => {
  await openAs(app, getDemoEmail('suspendedOwner'), 'FuelCard');
  await waitForText(app, 'No charges yet');
  await capture('fuel-card-suspended');
});

test('pending, with a failed change', async ({ app, api, page, capture }) => {
  await openAs(app, (await createCarrierWithCard(api, { status: 'pending' })).email, 'FuelCard');
  await waitForText(app, 'once we’ve verified the company');
  await capture('fuel-card-pending');
  await app.pressButton('Card controls');
  await app.failRequests('/fuel/cards/*');
  await page.getByRole('switch', { name: /Store items/ }).click();
  await waitForText(app, 'Not saved.');
  await capture('fuel-card-controls-failed', { height: 1150 });
});

test('a driver’s locked card and refund', async ({ app, api, capture }) => {
  const { email, driverEmail, cardId } = await createCarrierWithCard(api, { isForDriver: true });
  await runPump(api, cardId, { action: 'refund' });
  await (await api.signIn(email)).post(`/fuel/cards/${cardId}/lock`);
  await openAs(app, driverEmail, 'FuelCard');
  await waitForText(app, 'Latest charges');
  await capture('fuel-card-driver-locked');
  await app.pressButton(/Refund/);
  await waitForText(app, 'The station gave this back');
  await capture('fuel-charge-refund');
});

test('card with the longest name and amounts', async ({ app, page, capture }) => {
  await overrideFields(page, '/fuel/**', {
    stationName: LONGEST_NAME,
    assignedUserName: 'María Guadalupe Hernández de la Cruz',
    balanceCents: LARGEST_CENTS,
    creditLimitCents: LARGEST_CENTS,
    availableCents: 1_000_000,
    totalCents: 1_000_000,
  });
  await openAs(app, getDemoEmail('owner'), 'FuelCard');
  await waitForText(app, 'Latest charges');
  await capture('fuel-card-longest', { height: 1800 });
});

const QUERY_SCREENS = [
  ['fuel-card', '/fuel/cards', 'FuelCard'],
  ['fuel-charges', '/fuel/transactions*', 'FuelTransactions'],
  ['fuel-charge', '/fuel/transactions/*', 'FuelTransaction', { transactionId: randomUUID() }],
  ['fuel-savings', '/fuel/savings', 'FuelSavings'],
  ['ifta', '/fuel/ifta*', 'Ifta'],
];

for (const [name, pathPattern, routeName, params] of QUERY_SCREENS) {
  test(`${name} loading and error`, async ({ app, capture }) => {
    // Funding asks for the cards at sign-in.
    await app.stallRequests(pathPattern);
    await app.signIn(getDemoEmail('owner'));
    await captureLoadingAndError({ app, capture }, name, pathPattern, () => app.openScreen(routeName, params));
  });
}
