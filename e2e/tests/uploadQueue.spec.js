import {
  chooseFiles,
  chooseSample,
  getDocumentRow,
  interceptUploads,
  listDocuments,
  listStoredFileNames,
  removeDriverWithUnsentScan,
  scanDocument,
} from '../support/documents';
import { expect, test } from '../support/fixtures';

const getBolRow = (page) => getDocumentRow(page, 'Bill of lading');

async function openDocuments(app, email) {
  const userApi = await app.signIn(email);
  await app.openScreen('Documents');
  await expect(app.getText('No papers yet')).toBeVisible();
  return userApi;
}

async function restartOnDocuments(app) {
  await app.restart();
  await app.openScreen('Documents');
}

async function expectSentOnce(page, userApi) {
  await expect(getBolRow(page)).toContainText('Done');
  expect(await listDocuments(userApi)).toMatchObject([{ type: 'bol', pages: 1 }]);
  await expect.poll(() => listStoredFileNames(page)).toEqual([]);
}

test('acceptance 7: a BOL scanned in airplane mode is queued, and done after reconnecting', async ({
  app,
  api,
  page,
}) => {
  const userApi = await openDocuments(app, (await api.createCarrier()).email);
  await app.setOffline(true);

  await scanDocument(page, app);
  await expect(getBolRow(page)).toContainText('Queued');
  expect(await listDocuments(userApi)).toEqual([]);

  await app.setOffline(false);
  await expectSentOnce(page, userApi);
});

test('a scan that was being tagged survives closing the app', async ({ app, api, page }) => {
  const userApi = await openDocuments(app, (await api.createCarrier()).email);
  await app.pressButton('Scan');
  await chooseSample(page, 'Bill of lading');
  await expect(app.getText('Tag your scan')).toBeVisible();

  await restartOnDocuments(app);
  await getBolRow(page).click();
  await app.pressButton('Save without a load');

  await expectSentOnce(page, userApi);
});

test('closing the app in mid-upload loses nothing', async ({ app, api, page }) => {
  const userApi = await openDocuments(app, (await api.createCarrier()).email);
  let attemptCount = 0;
  await interceptUploads(page, (route) => (++attemptCount === 1 ? undefined : route.continue()));
  await scanDocument(page, app);
  await expect.poll(() => attemptCount).toBe(1);

  await restartOnDocuments(app);

  await expectSentOnce(page, userApi);
});

test('losing the response to a successful upload makes no second document', async ({ app, api, page }) => {
  const userApi = await openDocuments(app, (await api.createCarrier()).email);
  // Playwright's routes cannot drop a response to a request that has a file, so the browser's own protocol does.
  const statuses = [];
  const browser = await page.context().newCDPSession(page);
  await browser.send('Fetch.enable', { patterns: [{ urlPattern: '*/documents', requestStage: 'Response' }] });
  browser.on('Fetch.requestPaused', ({ requestId, request, responseStatusCode }) => {
    const isFirstUpload = request.method === 'POST' && statuses.push(responseStatusCode) === 1;
    if (isFirstUpload) browser.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    else browser.send('Fetch.continueRequest', { requestId });
  });

  await scanDocument(page, app);

  await expect.poll(() => statuses).toEqual([201, 201]);
  await expectSentOnce(page, userApi);
});

test('a full queue waits for its own user and is never sent under another account', async ({ app, api, page }) => {
  const [first, second] = [await api.createCarrier(), await api.createCarrier()];
  const firstApi = await openDocuments(app, first.email);
  await app.setOffline(true);
  await scanDocument(page, app);
  await scanDocument(page, app, { sample: 'Lumper receipt', typeLabel: 'Receipt' });
  await app.openScreen('More');
  await app.pressButton('Sign out');
  await expect(page.getByRole('alertdialog')).toContainText('2');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await app.getField('Email').waitFor();
  await app.setOffline(false);

  const secondApi = await openDocuments(app, second.email);
  await scanDocument(page, app, { typeLabel: 'Other paper' });
  await expect(getDocumentRow(page, 'Other')).toContainText('Done');
  expect(await listDocuments(secondApi)).toMatchObject([{ type: 'other' }]);
  expect(await listDocuments(firstApi)).toEqual([]);

  await app.signIn(first.email);
  await expect.poll(() => listDocuments(firstApi)).toMatchObject([{ type: 'receipt' }, { type: 'bol' }]);
});

test('a removed driver keeps unsent pages to share, and they are not sent', async ({ app, api, page }) => {
  const ownerApi = await removeDriverWithUnsentScan(page, app, api);

  await app.pressButton('Share Bill of lading');

  await expect.poll(() => app.getHandOffs()).toEqual([{ kind: 'share', target: 'Bill of lading.jpg' }]);
  expect(await listDocuments(ownerApi)).toEqual([]);
});

test('a refused file fails at once with the reason', async ({ app, api, page }) => {
  await openDocuments(app, (await api.createCarrier()).email);
  await app.pressButton('Import a photo or PDF');
  await app.pressButton(/^Choose a PDF/);

  await chooseFiles(page, { name: 'empty.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) });
  await app.pressButton('Save without a load');

  await expect(getDocumentRow(page, 'Rate confirmation')).toContainText(/The file is empty.*Failed/);
});
