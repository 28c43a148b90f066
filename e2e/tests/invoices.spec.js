import { sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { signInAsNewOwner } from '../support/invoices';

test('acceptance check 5, withdraw: only a submitted invoice can be withdrawn', async ({ app, api, page }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const invoice = await carrier.openInvoice({ status: 'submitted' });

  await app.pressButton('Withdraw');
  await app.pressButton('Withdraw invoice');

  await expect(app.getText('You withdrew it. No fee charged.')).toBeVisible();
  expect(await carrier.owner.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'withdrawn' });

  await carrier.openInvoice({ status: 'in_review', number: 'INV-2' });
  await expect(page.getByRole('heading', { name: 'Invoice 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Withdraw' })).toHaveCount(0);
});

test('acceptance check 6, funding: a paid payout shows funded, its time and the amount', async ({ app, api, page }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const invoice = await carrier.openInvoice({ status: 'approved' });
  await expect(app.getText(/^Pays .+ to account ••4417$/)).toBeVisible();

  const { payouts } = await carrier.owner.get(`/invoices/${invoice.id}`);
  await api.post(`/dev/payouts/${payouts[0].id}/pay`);

  const { status, fundedAt } = await carrier.owner.get(`/invoices/${invoice.id}`);
  const time = new Date(fundedAt).toLocaleTimeString('en-US', { timeStyle: 'short', timeZone: 'America/Chicago' });
  const fundedTime = time.toLowerCase().replace(/\s/, ' ');
  expect(status).toBe('funded');
  await expect(app.getText(/Paid to you\s*Funded\s*\$1,940.00/)).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Funded' })).toContainText(fundedTime);
});

test('Withdraw explains itself when the review started first', async ({ app, api }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const invoice = await carrier.openInvoice({ status: 'submitted' });
  await app.pressButton('Withdraw');

  await api.post(`/dev/invoices/${invoice.id}/advance`);
  await app.pressButton('Withdraw invoice');

  await expect(app.getText('Our review has already started')).toBeVisible();
});

test('Fix and resubmit reopens a rejected invoice in the form', async ({ app, api, page }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const invoice = await carrier.createInvoice({ status: 'rejected' });
  await app.pressButton('Fix it: invoice 1001');
  await expect(app.getText('all four corners showing')).toBeVisible();

  await app.pressButton('Fix and resubmit');

  await page.waitForFunction(() => window.preview.getRouteName() === 'InvoiceForm');
  expect(await carrier.owner.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'draft', number: 'INV-1001' });
});

test('a draft is billed by the carrier: shared, sent and paid', async ({ app, api, page }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const invoice = await carrier.openInvoice();
  const confirm = (name) => page.getByRole('alertdialog').getByRole('button', { name }).click();

  await app.pressButton(/^Share the PDF/);
  await expect.poll(app.getHandOffs).toMatchObject([{ kind: 'share', target: 'invoice-INV-1001.pdf' }]);
  await app.pressButton(/^Mark as sent/);
  await confirm('Mark as sent');
  await expect(app.getText('You billed the broker yourself')).toBeVisible();
  await app.pressButton(/^Mark as paid/);
  await confirm('Mark as paid');

  await expect(app.getText('The broker paid you directly')).toBeVisible();
  const { status, timeline } = await carrier.owner.get(`/invoices/${invoice.id}`);
  expect(status).toBe('draft');
  expect(timeline.map(({ kind }) => kind)).toEqual(['created', 'packet_shared', 'marked_sent', 'marked_paid']);
});

test('a draft is deleted after a confirmation', async ({ app, api }) => {
  const carrier = await signInAsNewOwner({ app, api });
  await carrier.openInvoice();

  await app.pressButton('Delete draft');
  await app.pressButton('Delete');

  await expect(app.getText('No invoices yet')).toBeVisible();
});

test('the list filters by status and by search', async ({ app, api, page }) => {
  const carrier = await signInAsNewOwner({ app, api });
  await carrier.createInvoice({ status: 'submitted', number: 'A-1', loadRef: 'LD-500' });
  await carrier.createInvoice({ status: 'funded', number: 'A-2', loadRef: 'LD-600' });
  await app.openScreen('Invoices');
  const rows = app.getText(/^A-\d$/);
  await expect(rows).toHaveText(['A-2', 'A-1']);

  await page.getByRole('radio', { name: 'Submitted' }).click();
  await expect(rows).toHaveText(['A-1']);

  await page.getByRole('radio', { name: 'All' }).click();
  await app.pressButton('Search');
  await app.getField('Number, load or broker').fill('ld 600');
  await expect(rows).toHaveText(['A-2']);
});

test('a message to support from an invoice names that invoice', async ({ app, api }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const invoice = await carrier.openInvoice({ status: 'in_review' });

  await app.pressButton('Ask support about this invoice');
  await expect(app.getText(invoice.number)).toBeVisible();
  await sendMessage(app, 'When is this one paid?');

  await expect
    .poll(() => carrier.owner.get('/support/messages'))
    .toMatchObject({ items: [{ body: 'When is this one paid?', invoice: { id: invoice.id } }] });
});

test('a toast covers neither the header nor the footer', async ({ app, api }) => {
  await (await signInAsNewOwner({ app, api })).openInvoice({ status: 'submitted' });
  await app.failRequests('/invoices/*/withdraw');
  await app.pressButton('Withdraw');

  await app.pressButton('Withdraw invoice');

  await expect(async () => {
    const toast = await app.getText('Something went wrong on our side').boundingBox();
    const header = await app.getButton('Back').boundingBox();
    const footer = await app.getText('You can withdraw it').boundingBox();
    expect(toast.y).toBeGreaterThan(header.y + header.height);
    expect(toast.y + toast.height).toBeLessThan(footer.y);
  }).toPass();
});
