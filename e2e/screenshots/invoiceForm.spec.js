import { expect, getDemoEmail, test } from '../support/fixtures';
import { runPump } from '../support/fuelCards';
import {
  addCharge,
  chooseBroker,
  editElsewhere,
  fillInvoice,
  findBrokerId,
  getBrokerField,
  importRateConfirmation,
  openNewInvoice,
  scanBillOfLading,
  UNAPPROVED_BROKER,
} from '../support/invoiceForm';
import { createLargestFields, signInAsNewOwner } from '../support/invoices';

const TALL = { height: 1240 };

test('new invoice', async ({ app, api, page, capture }) => {
  await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await capture('invoice-form-empty');

  await app.getField('Amount').fill('123,00');
  await app.pressButton('Continue');
  await capture('invoice-form-errors');

  await getBrokerField(app).click();
  await app.getField('Broker name or MC number').fill('lark');
  await expect(app.getText('Larkspan Brokerage')).toBeVisible();
  await capture('invoice-form-broker-sheet');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await fillInvoice({ app, page }, { amount: '2100' });
  await addCharge({ app, page }, 'Lumper', '250');
  await app.pressButton('Add charge');
  await capture('invoice-form-charge-sheet');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await app.setOffline(true);
  await scanBillOfLading({ app, page });
  await capture('invoice-form-offline-charges', TALL);

  await app.pressButton('Continue');
  await capture('invoice-choice-offline', TALL);
});

test('imported rate confirmation', async ({ app, api, page, capture }) => {
  await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await importRateConfirmation({ app, page });
  await expect(app.getText('pays in about')).toBeVisible();
  await capture('invoice-form-imported');
});

test('ready load', async ({ app, api, page, capture }) => {
  const { uploadLoadPapers } = await signInAsNewOwner({ app, api });
  await uploadLoadPapers({ loadRef: 'LH-58213', amountCents: 200_000 });
  await app.pressButton(/^Invoice load LH-58213/);
  await expect(app.getText('pays in about')).toBeVisible();
  await capture('invoice-form-suggested');

  await app.pressButton('Continue');
  await capture('invoice-choice-factor');

  await page.getByRole('radio', { name: 'Bill it myself' }).click();
  await capture('invoice-choice-bill');
});

test('blocked', async ({ app, api, page, capture }) => {
  await signInAsNewOwner({ app, api }, { status: 'pending' });
  await openNewInvoice(app);
  await chooseBroker({ app, page }, UNAPPROVED_BROKER);
  await app.getField('Amount').fill('100000');
  await app.getField('Amount').blur();
  await capture('invoice-form-pending');

  await app.pressButton('Continue');
  await app.pressButton('Submit');
  await expect(app.getText('Not submitted yet')).toBeVisible();
  await capture('invoice-choice-blocked', TALL);
});

test('changed terms', async ({ app, api, capture }) => {
  const { owner, carrierId, createInvoice } = await signInAsNewOwner({ app, api });
  const { id } = await createInvoice({ status: 'draft', amountCents: 200_000, debtorId: await findBrokerId(owner) });
  await app.openScreen('InvoiceChoice', { invoiceId: id });
  await expect(app.getButton('Submit')).toBeVisible();
  await api.post(`/dev/carriers/${carrierId}/terms`, { advanceRateBps: 9000, feeRateBps: 250 });
  await app.pressButton('Submit');
  await expect(app.getText('Your rates have changed')).toBeVisible();
  await capture('invoice-choice-terms-changed', TALL);
});

test('fuel card deduction', async ({ app, page, capture }) => {
  const owner = await app.signIn(getDemoEmail('owner'));
  const { readyDrafts } = await owner.get('/funding');
  await app.openScreen('InvoiceChoice', { invoiceId: readyDrafts[0].id });
  await page.getByRole('switch', { name: 'Pay the fuel card from this advance' }).click();
  await capture('invoice-choice-deductions', TALL);
});

test('fix and resubmit', async ({ app, api, capture }) => {
  const carrier = await signInAsNewOwner({ app, api });
  await carrier.openInvoice({ status: 'rejected' });
  await app.pressButton('Fix and resubmit');
  await expect(app.getButton('Replace')).toBeVisible();
  await capture('invoice-form-rejected', TALL);
});

test('conflict', async ({ app, api, capture }) => {
  const { owner, createInvoice } = await signInAsNewOwner({ app, api });
  const { id } = await createInvoice({ status: 'draft', debtorId: await findBrokerId(owner) });
  await app.openScreen('InvoiceForm', { invoiceId: id });
  await expect(app.getField('Amount')).toBeVisible();
  await app.setOffline(true);
  await app.getField('Amount').fill('2100');
  await app.pressButton('Close');
  await capture('funding-unsynced-draft');

  await editElsewhere(owner, id, { amountCents: 250_000 });
  await app.setOffline(false);
  await app.pressButton(/Needs you$/);
  await capture('invoice-form-conflict');
});

test('batch', async ({ app, api, capture }) => {
  const { owner, createInvoice } = await signInAsNewOwner({ app, api });
  await app.openScreen('BatchSubmit');
  await expect(app.getText('No drafts are ready')).toBeVisible();
  await capture('batch-submit-empty');

  const debtorId = await findBrokerId(owner);
  for (const [index, loadRef] of ['LH-58213', 'LH-58213', 'LH-58377'].entries()) {
    await createInvoice({
      status: 'draft',
      debtorId,
      loadRef,
      number: `INV-10${48 + index}`,
      amountCents: 185_050 + index * 20_000,
    });
  }
  await expect(app.getButton('Submit 3 invoices')).toBeVisible();
  await capture('batch-submit-ready');

  await app.pressButton('Submit 3 invoices');
  await expect(app.getText('2 of 3 submitted')).toBeVisible();
  await capture('batch-submit-results');
});

test('largest values', async ({ app, api, page, capture }) => {
  const { carrierId, createInvoice } = await signInAsNewOwner({ app, api });
  await runPump(api, (await api.post('/dev/fixtures/fuel-card', { carrierId })).id);
  const fields = { status: 'draft', ...(await createLargestFields(api)) };
  await createInvoice(fields);
  await app.openScreen('InvoiceForm', { invoiceId: (await createInvoice(fields)).id });
  await expect(app.getField('Amount')).toBeVisible();
  await capture('invoice-form-largest', TALL);

  await app.pressButton('Continue');
  await app.failRequests('/invoices/*/submit');
  await app.pressButton('Submit');
  await expect(app.getText('We couldn’t confirm')).toBeVisible();
  await capture('invoice-choice-largest-failed', TALL);

  await app.openScreen('BatchSubmit');
  await page.getByRole('switch', { name: 'Pay the fuel card from these advances' }).click();
  await capture('batch-submit-largest', TALL);
});

test('loading, failing and closed', async ({ app, api, capture }) => {
  const { id } = await (await signInAsNewOwner({ app, api })).createInvoice({ status: 'submitted' });
  await app.stallRequests(`/invoices/${id}`);
  await app.openScreen('InvoiceForm', { invoiceId: id });
  await capture('invoice-form-loading');

  await app.restoreRequests();
  await app.failRequests(`/invoices/${id}`);
  await app.restart();
  await app.openScreen('InvoiceForm', { invoiceId: id });
  await expect(app.getText('We couldn’t load this')).toBeVisible();
  await capture('invoice-form-load-failed');

  await app.restoreRequests();
  await app.pressButton('Retry');
  await expect(app.getText('This is no longer a draft')).toBeVisible();
  await capture('invoice-form-closed');
});

test('suspended', async ({ app, api, capture }) => {
  await signInAsNewOwner({ app, api }, { status: 'suspended' });
  await openNewInvoice(app);
  await capture('invoice-form-suspended');
});
