import { chooseSample } from '../support/documents';
import { readSharedFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { createCarrierWithCard, runPump } from '../support/fuelCards';

async function openOwnCard(app, api) {
  const carrier = await createCarrierWithCard(api);
  await app.signIn(carrier.email);
  await app.openScreen('FuelCard');
  await expect(app.getText('Active', { exact: true })).toBeVisible();
  return carrier;
}

test('a locked card is declined at the pump, and once unlocked a purchase raises the savings', async ({
  app,
  api,
  page,
}) => {
  const { cardId } = await openOwnCard(app, api);

  await page.getByRole('switch', { name: 'Lock card' }).click();
  await expect(app.getText('Locked', { exact: true })).toBeVisible();
  expect(await runPump(api, cardId)).toMatchObject({ approved: false, declineReason: 'card_locked' });
  await expect(app.getText('Today · card locked')).toBeVisible();

  await page.getByRole('switch', { name: 'Card is locked' }).click();
  await expect(app.getText('Active', { exact: true })).toBeVisible();
  expect(await runPump(api, cardId, { gallons: 120 })).toMatchObject({ approved: true, totalCents: 39_588 });

  await expect(app.getText('$52.80', { exact: true })).toBeVisible();
  await expect(app.getText('44¢ a gal on 120 gal')).toBeVisible();
  await expect(app.getText('$604.12')).toBeVisible();
});

test('locking offline says that the card still works, and does not lock it later', async ({ app, api, page }) => {
  const { cardId } = await openOwnCard(app, api);
  await app.setOffline(true);

  await page.getByRole('switch', { name: 'Lock card' }).click();

  await expect(app.getText('Not locked. The card still works.').last()).toBeVisible();
  await app.setOffline(false);
  await runPump(api, cardId, { gallons: 10 });
  await expect(app.getText('Saved $4.40')).toBeVisible();
  await expect(app.getText('Active', { exact: true })).toBeVisible();
});

test('a requested card turns active when staff issue it', async ({ app, api }) => {
  const owner = await app.signIn((await api.createCarrier()).email);
  await app.openScreen('FuelCard');

  await app.pressButton('Request a card');
  await app.getField('Truck number').fill('T-9');
  await app.pressButton('Send request');
  await expect(app.getText('Requested', { exact: true })).toBeVisible();
  await api.post(`/dev/fuel-cards/${(await owner.get('/fuel/cards')).cards[0].id}/issue`);

  await expect(app.getText('Active', { exact: true })).toBeVisible();
  await expect(app.getText('Robin Calloway · Truck T-9')).toBeVisible();
});

test('a new daily limit stops the pump at that amount', async ({ app, api }) => {
  const { cardId } = await openOwnCard(app, api);
  await app.pressButton('Card controls');

  await app.pressButton('Change');
  await app.getField('Daily limit').fill('250');
  await app.pressButton('Save');

  await expect(app.getText('$250.00 left')).toBeVisible();
  expect(await runPump(api, cardId, { gallons: 120 })).toMatchObject({ approvedCents: 25_000, totalCents: 25_000 });
});

test('a decline leads to the switch that allows the product', async ({ app, api, page }) => {
  const { cardId } = await openOwnCard(app, api);
  await runPump(api, cardId, { action: 'store_items' });

  await app.pressButton(/no store items/);
  await app.pressButton('Open card controls');
  await page.getByRole('switch', { name: 'Store items' }).click();

  await expect(page.getByRole('switch', { name: 'Store items' })).toBeChecked();
  expect(await runPump(api, cardId, { action: 'store_items' })).toMatchObject({ approved: true });
});

test('assigning a card shows it to its driver, without the lock or the balance', async ({ app, api, page }) => {
  const { driverEmail } = await openOwnCard(app, api);
  await app.pressButton('Card controls');
  await app.pressButton(/Assigned to/);
  await app.pressButton(/^Driver/);
  await page.getByRole('radio', { name: 'Sam Ortega' }).click();
  await app.pressButton('Save');
  await expect(page.getByRole('button', { name: /Assigned to Sam Ortega/ })).toBeVisible();

  await app.signIn(driverEmail);
  await app.openScreen('FuelCard');

  await expect(app.getText('Lost or stolen?')).toBeVisible();
  await expect(app.getText('Sam Ortega · Truck 101')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expect(app.getText('Balance')).toHaveCount(0);
});

test('a card reported lost is declined and gets a replacement', async ({ app, api }) => {
  const { cardId } = await openOwnCard(app, api);
  await app.pressButton('Card controls');

  await app.pressButton('Report lost or stolen');
  await app.pressButton('Close and replace');

  await expect(app.getText('This card was reported lost')).toBeVisible();
  expect(await runPump(api, cardId)).toMatchObject({ declineReason: 'card_closed' });
  await app.pressButton('Back');
  await expect(app.getText('Request sent')).toBeVisible();
});

async function openNewCharge(app, api) {
  const { cardId, email } = await openOwnCard(app, api);
  await runPump(api, cardId);
  await app.pressButton(/Prairie Lantern/);
  return api.signIn(email);
}

async function scanReceipt(app, page) {
  await app.pressButton(/Add the receipt/);
  await app.pressButton(/^Scan with the camera/);
  await chooseSample(page, 'Lumper receipt');
  await app.pressButton('Use this page');
  await expect(app.getText('Detach')).toBeVisible();
}

async function expectLinkedReceipt(ownerApi) {
  await expect(async () => {
    const [{ receiptDocumentId }] = (await ownerApi.get('/fuel/transactions')).items;
    expect(await ownerApi.get(`/documents/${receiptDocumentId}`)).toMatchObject({ type: 'receipt' });
  }).toPass();
}

test('a scanned receipt stays with its charge', async ({ app, api, page }) => {
  const ownerApi = await openNewCharge(app, api);

  await scanReceipt(app, page);

  await expectLinkedReceipt(ownerApi);
});

test('a receipt scanned offline reaches its charge after a restart', async ({ app, api, page }) => {
  const ownerApi = await openNewCharge(app, api);
  await app.setOffline(true);
  await scanReceipt(app, page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('fuelReceipts');

  await app.restart();
  await app.openScreen('FuelCard');
  await app.pressButton(/Prairie Lantern/);
  await expect(app.getText('Detach')).toBeVisible();
  await app.setOffline(false);

  await expectLinkedReceipt(ownerApi);
});

test('the IFTA gallons are shared as CSV', async ({ app, api, page }) => {
  const { cardId } = await openOwnCard(app, api);
  await runPump(api, cardId, { gallons: 120 });
  await app.pressButton(/IFTA gallons/);
  // In a filing month the screen opens on the quarter before.
  const laterButton = page.getByRole('button', { name: 'Later' });
  if (await laterButton.isEnabled()) await laterButton.click();

  const file = await readSharedFile(page, () => app.pressButton('Share CSV'));

  expect(file.text).toContain(',NE,1,120.000,395.88');
});
