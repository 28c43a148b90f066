import { expect, test } from '../support/fixtures';
import { signInAsNewOwner } from '../support/invoices';

test('acceptance check 1, empty start: Funding shows "No invoices yet" and New invoice', async ({ app, api, page }) => {
  await signInAsNewOwner({ app, api });

  await expect(app.getText('No invoices yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New invoice' })).toBeVisible();
});

test('Funding follows an invoice from pending to paid without a refresh', async ({ app, api, page }) => {
  const carrier = await signInAsNewOwner({ app, api });
  const invoice = await carrier.createInvoice({ status: 'in_review' });
  await expect(page.getByRole('button', { name: /Pending · 1\s*\$2,000.00/ })).toBeVisible();

  await api.post(`/dev/invoices/${invoice.id}/advance`);
  await api.post(`/dev/invoices/${invoice.id}/advance`);

  await expect(page.getByRole('button', { name: /Last payout.*\$1,940.00\s*Paid/ })).toBeVisible();
  await expect(app.getText('Pending · 0')).toBeVisible();
});

test('a load appears as ready to invoice when its bill of lading arrives', async ({ app, api }) => {
  const carrier = await signInAsNewOwner({ app, api });
  await carrier.uploadLoadPapers({ documentTypes: ['rate_confirmation'] });
  await expect(app.getText('No invoices yet')).toBeVisible();
  await expect(app.getText('Load ready to invoice')).toBeHidden();

  await carrier.uploadLoadPapers({ documentTypes: ['bol'] });

  await expect(app.getText('Load ready to invoice')).toBeVisible();
});

test('Funding shows cached figures after a restart without signal', async ({ app, api, page }) => {
  const carrier = await signInAsNewOwner({ app, api });
  await carrier.createInvoice({ status: 'submitted', number: 'CACHE-1' });
  await expect(app.getText('CACHE-1')).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('CACHE-1'));

  await app.setOffline(true);
  await app.restart();

  await expect(app.getText('Offline.')).toBeVisible();
  await expect(app.getText('CACHE-1')).toBeVisible();
});

test('a driver sees statuses and missing paperwork, and no amount', async ({ app, api }) => {
  const { carrierId, driverEmail } = await api.createCarrier();
  await api.post('/dev/fixtures/invoice', { carrierId, status: 'funded', loadRef: 'LD-1' });
  await api.post('/dev/fixtures/load-papers', { carrierId, loadRef: 'LD-2', documentTypes: ['rate_confirmation'] });
  await app.signIn(driverEmail);
  await expect(app.getText('1 to scan')).toBeVisible();
  await expect(app.getText('$')).toHaveCount(0);

  await app.pressButton(/LD-1/);

  await expect(app.getText('Load LD-1').first()).toBeVisible();
  await expect(app.getText('$')).toHaveCount(0);
});
