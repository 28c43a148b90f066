import { chooseSample } from '../support/documents';
import { expect, test } from '../support/fixtures';

/** Signs in as the driver of a new carrier, after posting `fields` to the dev server's `fixtureName`. */
async function signInAsDriver({ app, api }, fixtureName, fields) {
  const { carrierId, email, driverEmail } = await api.createCarrier();
  const fixture = await api.post(`/dev/fixtures/${fixtureName}`, { carrierId, loadRef: 'LD-7', ...fields });
  await app.signIn(driverEmail);
  return { fixture, owner: await api.signIn(email) };
}

async function scanPaper({ app, page }, buttonName) {
  await app.pressButton(buttonName);
  await chooseSample(page, 'Bill of lading');
  await app.pressButton('Use this page');
}

test("a driver's Scan makes the load ready for the owner to invoice", async ({ app, api, page }) => {
  const { owner } = await signInAsDriver({ app, api }, 'load-papers', { documentTypes: ['rate_confirmation'] });

  await scanPaper({ app, page }, 'Scan: load LD-7');

  await expect(app.getText('All in')).toBeVisible();
  await expect.poll(() => owner.get('/funding')).toMatchObject({ readyLoads: [{ loadRef: 'LD-7' }] });
});

test("a driver's Rescan replaces the rejected paper and submits nothing", async ({ app, api, page }) => {
  const { owner, fixture } = await signInAsDriver({ app, api }, 'invoice', { status: 'rejected' });

  await scanPaper({ app, page }, 'Rescan: load LD-7');

  await expect(app.getText('All in')).toBeVisible();
  await expect
    .poll(() => owner.get(`/invoices/${fixture.id}`))
    .toMatchObject({ status: 'rejected', replacementDocumentId: expect.any(String) });
});

test('an invoice stops asking for its bill of lading once it is scanned, with or without signal', async ({
  app,
  api,
  page,
}) => {
  const { fixture } = await signInAsDriver({ app, api }, 'invoice', { documentTypes: ['rate_confirmation'] });
  await app.openScreen('InvoiceDetail', { invoiceId: fixture.id });
  await expect(app.getText('still needs its signed bill of lading')).toBeVisible();
  await app.setOffline(true);

  await scanPaper({ app, page }, 'Scan the paper');
  await expect(app.getText('Scanned. It goes out')).toBeVisible();
  await app.setOffline(false);

  await expect(app.getButton(/BOL$/)).toBeVisible();
  await expect(app.getButton('Scan the paper')).toBeHidden();
});
