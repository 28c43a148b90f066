import { readSharedFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { createCarrierWithCard, runPump } from '../support/fuelCards';

/** A funded $2,000 invoice and $329.90 of diesel, both today. */
async function openReports(app, api) {
  const carrier = await createCarrierWithCard(api);
  await api.post('/dev/fixtures/invoice', { carrierId: carrier.carrierId, status: 'funded' });
  await runPump(api, carrier.cardId, { gallons: 100 });
  await app.signIn(carrier.email);
  await app.openScreen('Reports');
  await expect(app.getText('$1,610.10')).toBeVisible();
  return carrier;
}

test('the report follows a new purchase without a refresh', async ({ app, api }) => {
  const { cardId } = await openReports(app, api);

  await runPump(api, cardId, { gallons: 10 });

  await expect(app.getText('$1,577.11')).toBeVisible();
});

test('each preset charts today’s revenue in its last column', async ({ app, api, page }) => {
  await openReports(app, api);

  for (const preset of ['Week', 'Year']) {
    await page.getByRole('radio', { name: preset, exact: true }).click();
    const columns = page.getByRole('radiogroup', { name: /^Revenue by/ }).getByRole('radio');
    await expect(columns.last()).toHaveAccessibleName(/\$2,000\.00 · 1 invoice$/);
  }
});

test('an earlier month without activity says so and still shows what is owed', async ({ app, api }) => {
  await openReports(app, api);

  await app.pressButton('Earlier');

  await expect(app.getText('Nothing in these dates')).toBeVisible();
  await expect(app.getText('Alderbrook Logistics')).toBeVisible();
});

test('the report is shared as CSV', async ({ app, api, page }) => {
  await openReports(app, api);
  await app.pressButton('Share');

  const file = await readSharedFile(page, () => app.pressButton(/Share CSV/));

  expect(file.text).toContain('Total,,1,2000.00,2000.00,0.00,60.00,329.90,44.00,1610.10,1940.00');
});

test('the report is shared as a PDF, even offline', async ({ app, api, page }) => {
  await openReports(app, api);
  await app.setOffline(true);
  await app.pressButton('Share');

  const file = await readSharedFile(page, () => app.pressButton(/Share PDF/));

  expect(file.fileName).toMatch(/^report-.*\.pdf$/);
  expect(file.text).toContain('<td>Deposits to your bank</td><td>$1,940.00</td>');
});
