import { expect, getDemoEmail, test } from '../support/fixtures';
import { signInAsNewOwner } from '../support/invoices';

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
  const name = 'Pellridge Intermountain Refrigerated Distribution Services Co';
  const fields = { debtorId: (await api.post('/dev/fixtures/debtor', { name })).id, amountCents: 10_000_000 };
  for (const status of ['funded', 'in_review', 'draft', 'draft']) await carrier.createInvoice({ ...fields, status });
  await expect(app.getText('2 drafts ready to submit')).toBeVisible();
  await app.setOffline(true);
  await capture('funding-offline');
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
