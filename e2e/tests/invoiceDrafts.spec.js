import { expect, test } from '../support/fixtures';
import {
  editElsewhere,
  fillInvoice,
  importRateConfirmation,
  findBrokerId,
  listInvoices,
  loseNextResponse,
  openNewInvoice,
  scanBillOfLading,
} from '../support/invoiceForm';
import { signInAsNewOwner } from '../support/invoices';

/** Opens a $2,000.00 draft, goes offline and changes its amount to $2,100.00. */
async function editDraftOffline({ app, api }) {
  const carrier = await signInAsNewOwner({ app, api });
  const { id } = await carrier.createInvoice({ status: 'draft', amountCents: 200_000 });
  await app.openScreen('InvoiceForm', { invoiceId: id });
  await expect(app.getField('Amount')).toHaveValue('$2,000.00');
  await app.setOffline(true);
  await app.getField('Amount').fill('2100');
  return { ...carrier, id };
}

test('opening and closing the form creates no draft', async ({ app, api }) => {
  const { owner } = await signInAsNewOwner({ app, api });
  await openNewInvoice(app);

  await app.pressButton('Close');

  await expect(app.getText('No invoices yet')).toBeVisible();
  await expect(app.getText('Drafts on this phone')).toBeHidden();
  expect(await listInvoices(owner)).toEqual([]);
});

test('a draft made offline survives a restart, and syncs with its scan', async ({ app, api, page }) => {
  const { owner } = await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await app.setOffline(true);
  await app.getField('Amount').fill('1024.35');
  await scanBillOfLading({ app, page });
  await expect(app.getText('Queued')).toBeVisible();

  await app.restart();
  await expect(app.getButton(/\$1,024\.35 Not synced/)).toBeVisible();
  await app.setOffline(false);

  await expect
    .poll(() => listInvoices(owner))
    .toMatchObject([{ status: 'draft', amountCents: 102_435, missingDocumentTypes: ['rate_confirmation'] }]);
  await expect(app.getText('Drafts on this phone')).toBeHidden();
});

test('a lost response to a save makes no second draft and no conflict', async ({ app, api, page }) => {
  const { owner } = await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await loseNextResponse(page, 'POST', '/invoices');
  await loseNextResponse(page, 'PUT', '/invoices/*');

  for (const dollars of [2000, 2100, 2200]) {
    await app.getField('Amount').fill(String(dollars));
    await expect.poll(() => listInvoices(owner)).toMatchObject([{ amountCents: dollars * 100 }]);
  }

  await expect(app.getField('Amount')).toHaveValue('2200');
});

test('an invalid amount is shown at the field and kept as typed', async ({ app, api }) => {
  await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await app.getField('Amount').fill('123,00');

  await app.pressButton('Continue');

  await expect(app.getText('Enter dollars and cents')).toBeVisible();
  await expect(app.getField('Amount')).toHaveValue('123,00');
});

test('a number that was taken while offline is shown at the field, and the draft is saved', async ({
  app,
  api,
  page,
}) => {
  const { owner, createInvoice } = await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await fillInvoice({ app, page });
  await app.setOffline(true);
  await app.getField('Invoice number').fill('a-7');
  await createInvoice({ status: 'submitted', debtorId: await findBrokerId(owner), number: 'A-7' });

  await app.setOffline(false);

  await expect(app.getText('You already used a-7 for this broker')).toBeVisible();
  expect(await listInvoices(owner)).toContainEqual(expect.objectContaining({ number: 'a-7', amountCents: 200_000 }));
});

for (const [buttonName, expectedCents, expectedText] of [
  ['Keep this phone’s', 210_000, '2100'],
  ['Keep the other one', 250_000, '$2,500.00'],
]) {
  test(`after a conflicting edit, "${buttonName}" keeps ${expectedText}`, async ({ app, api }) => {
    const { owner, id } = await editDraftOffline({ app, api });
    await editElsewhere(owner, id, { amountCents: 250_000 });
    await app.setOffline(false);

    await app.pressButton(buttonName);

    await expect(app.getField('Amount')).toHaveValue(expectedText);
    await expect.poll(() => listInvoices(owner)).toMatchObject([{ amountCents: expectedCents }]);
  });
}

test('an edit of a draft that was deleted elsewhere can be kept as a new draft', async ({ app, api }) => {
  const { owner, id } = await editDraftOffline({ app, api });
  await owner.delete(`/invoices/${id}`);
  await app.setOffline(false);

  await app.pressButton('Keep as a new draft');

  await expect(app.getField('Amount')).toHaveValue('2100');
  await expect.poll(() => listInvoices(owner)).toMatchObject([{ amountCents: 210_000, missingDocumentTypes: [] }]);
});

test('an edit never changes an invoice that was submitted elsewhere', async ({ app, api }) => {
  const { owner, id } = await editDraftOffline({ app, api });
  await owner.post(`/invoices/${id}/submit`, {});
  await app.setOffline(false);

  await app.pressButton('Discard my changes');
  await app.pressButton('Discard');

  await expect(app.getButton('Withdraw')).toBeVisible();
  expect(await listInvoices(owner)).toMatchObject([{ status: 'submitted', amountCents: 200_000 }]);
});

test("another account neither sees nor sends a user's unsynced edit", async ({ app, api }) => {
  const { owner, email } = await editDraftOffline({ app, api });
  await app.failRequests('/invoices/*');
  await app.setOffline(false);

  const other = await signInAsNewOwner({ app, api });
  await expect(app.getText('No invoices yet')).toBeVisible();
  await expect(app.getText('Drafts on this phone')).toBeHidden();
  await app.restoreRequests();
  await app.signIn(email);

  await expect.poll(() => listInvoices(owner)).toMatchObject([{ amountCents: 210_000 }]);
  expect(await listInvoices(other.owner)).toEqual([]);
});

test('offline, the choice step says that submitting needs a connection', async ({ app, api }) => {
  await editDraftOffline({ app, api });

  await app.pressButton('Continue');

  await expect(app.getText('Submitting needs a connection')).toBeVisible();
  await expect(app.getText('$2,037.00').first()).toBeVisible();
  await expect(app.getButton('Submit')).toBeDisabled();
});

test('Bill it myself leaves a draft and opens its detail', async ({ app, api, page }) => {
  const { owner } = await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await fillInvoice({ app, page });
  await app.pressButton('Continue');

  await page.getByRole('radio', { name: 'Bill it myself' }).click();
  await app.pressButton('Bill it myself');

  await expect(app.getButton(/^Share/).first()).toBeVisible();
  expect(await listInvoices(owner)).toMatchObject([{ status: 'draft', amountCents: 200_000 }]);
});

test('a draft is deleted from the form, after a confirmation', async ({ app, api }) => {
  const { owner } = await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await app.getField('Amount').fill('2000');
  await expect.poll(() => listInvoices(owner)).toHaveLength(1);

  await app.pressButton('Delete draft');
  await app.pressButton('Delete');

  await expect(app.getText('No invoices yet')).toBeVisible();
  expect(await listInvoices(owner)).toEqual([]);
});

test('deleting a draft whose suggested value was cleared leaves no edit on the phone', async ({ app, api }) => {
  const { owner, createInvoice } = await signInAsNewOwner({ app, api });
  await app.openScreen('InvoiceForm', { invoiceId: (await createInvoice({ status: 'draft' })).id });
  await app.getField('Invoice number').clear();
  await expect.poll(() => listInvoices(owner)).toMatchObject([{ number: null }]);

  await app.pressButton('Delete draft');
  await app.pressButton('Delete');

  await expect(app.getText('No invoices yet')).toBeVisible();
  await expect(app.getText('Drafts on this phone')).toBeHidden();
});

test('the Suggested marks of a synced draft survive a restart', async ({ app, api, page }) => {
  const { owner } = await signInAsNewOwner({ app, api });
  await openNewInvoice(app);
  await importRateConfirmation({ app, page });
  await expect.poll(() => listInvoices(owner)).toMatchObject([{ amountCents: expect.any(Number) }]);
  const [{ id }] = await listInvoices(owner);

  await app.restart();
  await app.openScreen('InvoiceForm', { invoiceId: id });

  await expect(app.getText('Suggested', { exact: true })).toHaveCount(3);
});
