import { expect, getDemoEmail, test } from '../support/fixtures';
import { createLargestFields, signInAsNewOwner } from '../support/invoices';

const STATUSES = ['draft', 'submitted', 'in_review', 'approved', 'funded', 'paid_by_debtor', 'rejected', 'withdrawn'];

async function openNewestInvoice(app, client, status) {
  const { items } = await client.get('/invoices', { status });
  await app.openScreen('InvoiceDetail', { invoiceId: items[0].id });
  await expect(app.getText(items[0].loadRef).first()).toBeVisible();
}

test('invoice list', async ({ app, page, capture }) => {
  await app.signIn(getDemoEmail('owner'));
  await app.openScreen('Invoices');
  await expect(app.getText(/^\d+ invoices? · /).first()).toBeVisible();
  await capture('invoices-all');

  await page.getByRole('radio', { name: 'Draft' }).click();
  await expect(app.getText('Draft · paid').first()).toBeVisible();
  await capture('invoices-drafts');

  await app.pressButton('Search');
  await app.getField('Number, load or broker').fill('zephyr');
  await expect(app.getText('No invoices match')).toBeVisible();
  await capture('invoices-no-match');
});

test('invoice list, empty', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('newOwner'));
  await app.openScreen('Invoices');
  await expect(app.getText('No invoices yet')).toBeVisible();
  await capture('invoices-empty');
});

for (const status of STATUSES) {
  test(`invoice detail, ${status}`, async ({ app, capture }) => {
    await openNewestInvoice(app, await app.signIn(getDemoEmail('owner')), status);
    await capture(`invoice-${status.replaceAll('_', '-')}`, { height: 1100 });
  });
}

test('invoices, driver', async ({ app, capture }) => {
  const driver = await app.signIn(getDemoEmail('driver'));
  await app.openScreen('Invoices');
  await expect(app.getText(/^\d+ invoices?$/).first()).toBeVisible();
  await capture('invoices-driver');

  await openNewestInvoice(app, driver, 'rejected');
  await capture('invoice-driver');
});

test('invoice detail, held payout', async ({ app, capture }) => {
  await openNewestInvoice(app, await app.signIn(getDemoEmail('suspendedOwner')), 'approved');
  await capture('invoice-held');
});

test('invoice detail, incomplete and self-billed drafts', async ({ app, api, capture }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const draft = await carrier.owner.post('/invoices', { loadRef: 'LH-58213' });
  await app.openScreen('InvoiceDetail', { invoiceId: draft.id });
  await expect(app.getText('No amount yet')).toBeVisible();
  await capture('invoice-draft-incomplete', { height: 1100 });

  const invoice = await carrier.openInvoice({ documentTypes: ['rate_confirmation', 'bol', 'receipt'] });
  const charges = [
    { kind: 'linehaul', amountCents: 210_000 },
    { kind: 'lumper', amountCents: 25_000 },
    { kind: 'broker_advance', amountCents: 50_000, description: 'Fuel advance' },
  ];
  const path = `/invoices/${invoice.id}`;
  await carrier.owner.put(path, { ...(await carrier.owner.get(path)), amountCents: null, charges });
  await carrier.owner.post(`${path}/billing`, { action: 'mark_paid' });
  await expect(app.getText('The broker paid you directly')).toBeVisible();
  await capture('invoice-draft-paid', { height: 1100 });
});

test('invoice detail, closed short', async ({ app, api, capture }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const invoice = await carrier.openInvoice({ status: 'funded', ...(await createLargestFields(api)) });
  await api.post(`/dev/invoices/${invoice.id}/debtor-payment`, { shortfallCents: 15_000 });
  await expect(app.getText('Broker paid short')).toBeVisible();
  await capture('invoice-closed-short', { height: 1100 });
});

test('invoice list and detail, loading and failing', async ({ app, api, capture }) => {
  const { id } = await (await signInAsNewOwner({ app, api })).createInvoice({ status: 'submitted' });
  await app.stallRequests('/invoices**');
  await app.openScreen('Invoices');
  await capture('invoices-loading');

  await app.restoreRequests();
  await app.failRequests('/invoices/*');
  await app.openScreen('InvoiceDetail', { invoiceId: id });
  await expect(app.getText('We couldn’t load this')).toBeVisible();
  await capture('invoice-error');
});

test('withdrawal', async ({ app, api, capture }) => {
  const carrier = await signInAsNewOwner({ app, api });
  await carrier.openInvoice({ status: 'submitted', ...(await createLargestFields(api)) });
  await app.pressButton('Withdraw');
  await capture('invoice-withdraw-dialog');

  await app.failRequests('/invoices/*/withdraw');
  await app.pressButton('Withdraw invoice');
  await expect(app.getText('Something went wrong on our side')).toBeVisible();
  await capture('invoice-withdraw-failed');
});
