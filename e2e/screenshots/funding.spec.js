import { expect, getDemoEmail, test } from '../support/fixtures';
import { createLargestFields, signInAsNewOwner } from '../support/invoices';

const DEMO_STATES = [
  { state: 'owner', accountKey: 'owner', expectedText: 'Recent invoices' },
  { state: 'driver', accountKey: 'driver', expectedText: 'Where your loads stand' },
  { state: 'empty', accountKey: 'newOwner', expectedText: 'No invoices yet' },
  { state: 'pending', accountKey: 'pendingOwner', expectedText: 'No invoices yet' },
  { state: 'suspended', accountKey: 'suspendedOwner', expectedText: 'Recent invoices' },
];

for (const { state, accountKey, expectedText } of DEMO_STATES) {
  test(`funding, ${state}`, async ({ app, capture }) => {
    await app.signIn(getDemoEmail(accountKey));
    await app.openScreen('Funding');
    await expect(app.getText(expectedText)).toBeVisible();
    await capture(`funding-${state}`);
  });
}

test('funding, driver of a new carrier', async ({ app, api, capture }) => {
  await app.signIn((await api.createCarrier()).driverEmail);
  await expect(app.getText('All in')).toBeVisible();
  await capture('funding-driver-empty');
});

test('funding, largest values and offline', async ({ app, api, capture }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const fields = await createLargestFields(api);
  for (const status of ['funded', 'in_review', 'draft', 'draft']) await carrier.createInvoice({ ...fields, status });
  await expect(app.getText('2 drafts ready to submit')).toBeVisible();
  await app.setOffline(true);
  await capture('funding-offline', { height: 1240 });
});

test('funding, loading', async ({ app, capture }) => {
  await app.stallRequests('/funding');
  await app.signIn(getDemoEmail('owner'));
  await capture('funding-loading');
});

test('funding, error', async ({ app, capture }) => {
  await app.failRequests('/funding');
  await app.signIn(getDemoEmail('owner'));
  await expect(app.getText('We couldn’t load this')).toBeVisible();
  await capture('funding-error');
});

test('account failing to load', async ({ app, api, page, capture }) => {
  await app.open();
  await app.failRequests('/me');
  await page.evaluate(
    (session) => window.preview.startSession(session),
    await api.createSession(getDemoEmail('owner')),
  );
  await expect(app.getText('We couldn’t load this')).toBeVisible();
  await capture('account-error');
});

test('crash', async ({ app, api, page, capture }) => {
  await app.signIn((await api.createCarrier()).email);
  // A null payout makes the screen throw.
  await page.route(`${api.serverUrl}/payouts`, (route) =>
    route.fulfill({ json: { items: [null] }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await app.openScreen('Payouts');
  await expect(app.getButton('Start again')).toBeVisible();
  await capture('crash');
});
