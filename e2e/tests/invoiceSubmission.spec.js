import { expect, test } from '../support/fixtures';
import { runPump } from '../support/fuelCards';
import {
  addCharge,
  APPROVED_BROKER,
  chooseBroker,
  fillInvoice,
  findBrokerId,
  getBrokerField,
  importRateConfirmation,
  listInvoices,
  loseNextResponse,
  openNewInvoice,
  scanBillOfLading,
  UNAPPROVED_BROKER,
} from '../support/invoiceForm';
import { signInAsNewOwner } from '../support/invoices';
import { completeOnboarding, generateEmail } from '../support/onboarding';
import { serverUrl } from '../support/settings';

const listStatuses = async (owner) => (await listInvoices(owner)).map(({ status }) => status);
const expectSubmitted = (app) => expect(app.getButton('Withdraw')).toBeVisible();

async function openReadyDraft({ app, api }, fields) {
  const carrier = await signInAsNewOwner({ app, api });
  const draft = await carrier.createInvoice({ status: 'draft', amountCents: 200_000, ...fields });
  await app.openScreen('InvoiceChoice', { invoiceId: draft.id });
  await expect(app.getButton('Submit')).toBeVisible();
  return { ...carrier, draft };
}

test('acceptance 2: $2,000.00 previews a $1,940.00 advance, a $60.00 fee and a $60.00 reserve', async ({
  app,
  api,
  page,
}) => {
  await signInAsNewOwner({ app, api });
  await app.pressButton('New invoice');

  await app.getField('Amount').fill('$2,000.00');

  await expect(page.getByRole('group', { name: 'Fee preview' })).toHaveText(
    'Advance 97%$1,940.00Fee 3%$60.00Reserve$60.00',
  );
});

test('acceptance 3: with only a BOL, Submit is blocked because a rate confirmation is required', async ({
  app,
  api,
  page,
}) => {
  const { owner } = await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await fillInvoice({ app, page });
  await scanBillOfLading({ app, page });
  await app.pressButton('Continue');
  await expect(app.getText('still on its way')).toBeHidden();

  await app.pressButton('Submit');

  await expect(page.getByRole('alert')).toContainText('A rate confirmation is required.');
  expect(await listStatuses(owner)).toEqual(['draft']);
});

test('acceptance 4: an unapproved debtor gets "This debtor isn\'t approved for factoring"', async ({
  app,
  api,
  page,
}) => {
  const { owner, createInvoice } = await signInAsNewOwner({ app, api });
  await app.openScreen('InvoiceForm', { invoiceId: (await createInvoice({ status: 'draft' })).id });
  await chooseBroker({ app, page }, UNAPPROVED_BROKER);
  await app.pressButton('Continue');

  await app.pressButton('Submit');

  await expect(page.getByRole('alert')).toContainText("This debtor isn't approved for factoring");
  expect(await listStatuses(owner)).toEqual(['draft']);
});

test('a ready load is submitted in at most 4 taps, with no typing', async ({ app, api, page }) => {
  const { owner, uploadLoadPapers } = await signInAsNewOwner({ app, api });
  await uploadLoadPapers({ loadRef: 'LH-58213', amountCents: 200_000 });
  await page.evaluate(() => {
    window.eventCounts = { pointerdown: 0, input: 0 };
    for (const type of Object.keys(window.eventCounts)) {
      document.addEventListener(type, () => (window.eventCounts[type] += 1), { capture: true });
    }
  });

  await app.pressButton(/^Invoice load LH-58213/);
  await app.pressButton('Continue');
  await app.pressButton('Submit');

  await expectSubmitted(app);
  expect(await page.evaluate(() => window.eventCounts)).toEqual({ pointerdown: 3, input: 0 });
  expect(await listInvoices(owner)).toMatchObject([
    { status: 'submitted', debtorName: APPROVED_BROKER, loadRef: 'LH-58213', amountCents: 200_000 },
  ]);
});

test('a new user goes from an unknown e-mail address to a funded invoice', async ({ app, api, page }) => {
  const email = generateEmail();
  await app.open();
  await app.getField('Email').fill(email);
  await app.pressButton('Email me a code');
  await expect(app.getField('6-digit code')).toBeVisible();
  await app.getField('6-digit code').fill(await api.readCode(email));
  await completeOnboarding(app, page);
  await app.pressButton('Look around the app');
  const owner = await api.signIn(email);
  await api.post(`/dev/carriers/${(await owner.get('/me')).carrier.id}/verify`);

  await app.pressButton('New invoice');
  await importRateConfirmation({ app, page });
  await expect(app.getText('Filled in from your rate con')).toBeVisible();
  await scanBillOfLading({ app, page });
  await app.pressButton('Continue');
  await expect(app.getText('Before you can submit')).toBeHidden();
  await app.pressButton('Submit');
  await expectSubmitted(app);
  const [{ id }] = await listInvoices(owner);
  for (const expectedStatus of ['in_review', 'approved', 'funded']) {
    await api.post(`/dev/invoices/${id}/advance`);
    expect(await listStatuses(owner)).toEqual([expectedStatus]);
  }

  await expect(app.getText('Paid to you')).toBeVisible();
});

test('a lost response to a successful submission ends on the submitted invoice', async ({ app, api, page }) => {
  const { owner, draft } = await openReadyDraft({ app, api });
  await loseNextResponse(page, 'POST', '/invoices/*/submit');

  await app.pressButton('Submit');

  await expectSubmitted(app);
  const { timeline } = await owner.get(`/invoices/${draft.id}`);
  expect(timeline.filter(({ kind }) => kind === 'submitted')).toHaveLength(1);
});

test('submitting again after a lost response submits nothing twice', async ({ app, api, page }) => {
  const { owner, draft } = await openReadyDraft({ app, api });
  await page.route(`${serverUrl}/invoices/${draft.id}`, (route) => route.abort());
  await loseNextResponse(page, 'POST', '/invoices/*/submit');
  await app.pressButton('Submit');
  await expect(app.getText('We couldn’t confirm that it went through')).toBeVisible();

  await app.pressButton('Submit');

  await expect(app.getText('Invoice submitted')).toBeVisible();
  const { timeline } = await owner.get(`/invoices/${draft.id}`);
  expect(timeline.filter(({ kind }) => kind === 'submitted')).toHaveLength(1);
});

test('rates that changed after the preview refuse the submission and show the new preview', async ({ app, api }) => {
  const { owner, carrierId } = await openReadyDraft({ app, api });
  await api.post(`/dev/carriers/${carrierId}/terms`, { advanceRateBps: 9000, feeRateBps: 250 });

  await app.pressButton('Submit');

  await expect(app.getText('They’re now 90% advance and 2.5% fee')).toBeVisible();
  await expect(app.getText('$1,950.00')).toBeVisible();
  expect(await listStatuses(owner)).toEqual(['draft']);
  await app.pressButton('Submit');
  await expectSubmitted(app);
  expect(await listInvoices(owner)).toMatchObject([{ advanceCents: 180_000, feeCents: 5_000 }]);
});

test('a rate confirmation fills the empty fields and leaves a typed amount', async ({ app, api, page }) => {
  await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await app.getField('Amount').fill('777');

  await importRateConfirmation({ app, page });

  await expect(getBrokerField(app)).toContainText(APPROVED_BROKER);
  await expect(app.getField('Load reference')).toHaveValue(/^LH-/);
  await expect(app.getField('Amount')).toHaveValue('$777.00');
  await expect(app.getText('Your rate con says')).toBeVisible();
});

test('charge lines add up, and a lumper line asks for its receipt', async ({ app, api, page }) => {
  const { owner } = await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await app.getField('Amount').fill('2,100');

  await addCharge({ app, page }, 'Lumper', '250');
  await addCharge({ app, page }, 'Detention', '100');

  await expect(app.getText('$2,376.50')).toBeVisible();
  await expect(app.getButton(/^Scan the lumper receipt/)).toBeVisible();
  await expect.poll(() => listInvoices(owner)).toMatchObject([{ amountCents: 245_000 }]);
});

test('a second linehaul for a load is shown at the field, naming the first invoice', async ({ app, api, page }) => {
  const { owner, createInvoice } = await signInAsNewOwner({ app, api });
  const debtorId = await findBrokerId(owner);
  await createInvoice({ status: 'submitted', debtorId, number: 'FIRST-1', loadRef: 'LD-48213' });
  await openNewInvoice(app);

  await fillInvoice({ app, page }, { loadRef: 'ld 48213' });

  await expect(app.getText('This load is already on invoice FIRST-1')).toBeVisible();
});

test('Fix and resubmit replaces the rejected paper and keeps the number', async ({ app, api, page }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const { id, number } = await carrier.openInvoice({ status: 'rejected' });
  const { rejectDocumentId } = await carrier.owner.get(`/invoices/${id}`);

  await app.pressButton('Fix and resubmit');
  await scanBillOfLading({ app, page }, 'Replace');
  await app.pressButton('Continue');
  await expect(app.getText('Before you can submit')).toBeHidden();
  await app.pressButton('Submit');

  await expectSubmitted(app);
  const invoice = await carrier.owner.get(`/invoices/${id}`);
  expect(invoice).toMatchObject({ status: 'submitted', number });
  expect(invoice.documentIds).not.toContain(rejectDocumentId);
});

test('a batch gives a result for each draft', async ({ app, api, page }) => {
  const { owner, createInvoice } = await signInAsNewOwner({ app, api });
  const { debtorId } = await createInvoice({ status: 'draft', number: 'A-1', loadRef: 'LD-1' });
  await createInvoice({ status: 'draft', number: 'A-2', loadRef: 'LD-1', debtorId });
  await createInvoice({ status: 'draft', number: 'A-3', loadRef: 'LD-3', debtorId });
  await app.openScreen('BatchSubmit');

  await page.getByRole('checkbox', { name: 'A-3' }).click();
  await app.pressButton('Submit 2 invoices');

  await expect(app.getText('1 of 2 submitted.')).toBeVisible();
  await expect(app.getText('This load is already on invoice A-')).toBeVisible();
  expect((await listStatuses(owner)).sort()).toEqual(['draft', 'draft', 'submitted']);
});

test('a batch reaches all ready drafts, also those behind newer incomplete ones', async ({ app, api }) => {
  const { owner, createInvoice } = await signInAsNewOwner({ app, api });
  for (let index = 0; index < 11; index++) await createInvoice({ status: 'draft' });
  for (let index = 0; index < 10; index++) await owner.post('/invoices', {});

  await app.pressButton(/^11 drafts ready to submit/);
  await app.pressButton('Submit 11 invoices');

  await expect(app.getText('11 of 11 submitted.')).toBeVisible();
});

test('a batch pays the fuel card from its advances once that is turned on', async ({ app, api, page }) => {
  const { owner, carrierId, createInvoice } = await signInAsNewOwner({ app, api });
  await runPump(api, (await api.post('/dev/fixtures/fuel-card', { carrierId })).id);
  const drafts = [await createInvoice({ status: 'draft' }), await createInvoice({ status: 'draft' })];
  await app.openScreen('BatchSubmit');

  await page.getByRole('switch', { name: 'Pay the fuel card from these advances' }).click();
  await app.pressButton('Submit 2 invoices');

  await expect(app.getText('2 of 2 submitted.')).toBeVisible();
  for (const { id } of drafts) expect(await owner.get(`/invoices/${id}`)).toMatchObject({ paysFuelBalance: true });
});
