import { expect, getDemoEmail, test } from '../support/fixtures';
import { createCarrierWithCard, runPump } from '../support/fuelCards';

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
  await waitForText(app, 'No diesel this quarter');
  await capture('ifta-empty');
});

test('from no card to requested', async ({ app, api, capture }) => {
  await openAs(app, (await api.createCarrier()).email, 'FuelCard');
  await waitForText(app, 'No card yet');
  await capture('fuel-card-none');
  await app.pressButton('Request a card');
  await capture('fuel-card-request-form');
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

test('loading', async ({ app, capture }) => {
  await app.stallRequests('/fuel/cards');
  await openAs(app, getDemoEmail('owner'), 'FuelCard');
  await capture('fuel-card-loading');
});

test('error', async ({ app, capture }) => {
  await app.failRequests('/fuel/cards');
  await openAs(app, getDemoEmail('owner'), 'FuelCard');
  await waitForText(app, 'We couldn’t load this');
  await capture('fuel-card-error');
});
