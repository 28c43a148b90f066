import { randomUUID } from 'node:crypto';

import {
  chooseFiles,
  chooseSample,
  denyCamera,
  getDocumentRow,
  interceptUploads,
  removeDriverWithUnsentScan,
  scanDocument,
} from '../support/documents';
import { expect, getDemoEmail, test } from '../support/fixtures';
import { captureLoadingAndError, LONGEST_NAME, overrideFields } from '../support/responses';

async function openNewCarrier(app, api, loads = []) {
  const carrier = await api.createCarrier();
  for (const load of loads) await api.post('/dev/fixtures/load-papers', { carrierId: carrier.carrierId, ...load });
  await app.signIn(carrier.email);
  await app.openScreen('Documents');
  return carrier;
}

const LOADS = [
  { loadRef: 'CW-77120', brokerName: 'Copperwick Freight', brokerMcNumber: '9038514' },
  { loadRef: 'LH-58213', documentTypes: ['rate_confirmation'] },
];

test('documents list', async ({ app, page, capture }) => {
  await app.signIn(getDemoEmail('owner'));
  await app.openScreen('Documents');
  await expect(getDocumentRow(page, 'Bill of lading').first()).toBeVisible();
  await capture('documents-list');

  await app.getField('Search by load, broker or type').fill('zzzz');
  await expect(app.getText('No papers match that')).toBeVisible();
  await capture('documents-no-match');
});

test('documents of a driver', async ({ app, page, capture }) => {
  await app.signIn(getDemoEmail('driver'));
  await app.openScreen('Documents');
  await expect(getDocumentRow(page, 'Bill of lading').first()).toBeVisible();
  await capture('documents-driver');
});

test('documents empty and camera denied', async ({ app, api, page, capture }) => {
  await openNewCarrier(app, api);
  await expect(app.getText('No papers yet')).toBeVisible();
  await capture('documents-empty');

  await denyCamera(page);
  await app.pressButton('Scan');
  await expect(app.getText('can’t use the camera')).toBeVisible();
  await capture('documents-camera-denied');
});

test('tagging', async ({ app, api, page, capture }) => {
  await openNewCarrier(app, api, LOADS);
  await app.pressButton('Scan');
  await chooseSample(page, 'Bill of lading');
  await app.pressButton('Add pages');
  await app.pressButton(/^Scan with the camera/);
  await chooseSample(page, 'Lumper receipt');
  await page.getByRole('radio', { name: 'Page 2' }).waitFor();
  await page.getByRole('radio', { name: 'Page 1' }).click();
  await page.getByRole('radio', { name: /LH-58213/ }).click();
  await capture('tag-scan-pages');

  await app.pressButton('Rotate page');
  await capture('tag-scan-rotated');

  await app.pressButton('Find or add a load');
  await app.getField('Load number, broker or city').fill('77');
  await expect(app.getText('Add load 77')).toBeVisible();
  await capture('tag-scan-find-load');
});

test('tagging a PDF', async ({ app, api, page, capture }) => {
  await openNewCarrier(app, api, LOADS);
  await app.pressButton('Import a photo or PDF');
  await capture('documents-import');

  await app.pressButton(/^Choose a PDF/);
  await chooseSample(page, 'Rate confirmation');
  await expect(app.getText('Tag your PDF')).toBeVisible();
  await capture('tag-scan-pdf');
});

test('upload states', async ({ app, api, page, capture }) => {
  await page.clock.install();
  await openNewCarrier(app, api, LOADS.slice(0, 1));
  await app.pressButton('Import a photo or PDF');
  await app.pressButton(/^Choose a PDF/);
  await chooseFiles(page, {
    name: 'rate con.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7 truncated'),
  });
  await app.pressButton('Save without a load');
  await expect(app.getText('The file is damaged')).toBeVisible();

  const stopFailing = await interceptUploads(page, (route) => route.abort());
  await scanDocument(page, app, { sample: 'Lumper receipt', typeLabel: 'Receipt' });
  await expect(async () => {
    await page.clock.fastForward(85_000);
    await expect(app.getText('Failed after 5 tries')).toBeVisible({ timeout: 500 });
  }).toPass();
  await stopFailing();

  await interceptUploads(page, () => {});
  await scanDocument(page, app);
  await expect(app.getText('Uploading')).toBeVisible();
  await capture('documents-uploading');

  await app.setOffline(true);
  await expect(app.getText('Waiting for signal')).toBeVisible();
  await capture('documents-offline');

  await getDocumentRow(page, 'Receipt').click();
  await expect(app.getText('Only on this phone.')).toBeVisible();
  await capture('document-viewer-unsent');
});

test('unsent papers of a removed driver', async ({ app, api, page, capture }) => {
  await removeDriverWithUnsentScan(page, app, api);
  await app.getButton('Share Bill of lading').waitFor();
  await capture('documents-removed-driver');
});

test('viewer', async ({ app, api, page, capture }) => {
  const { carrierId } = await openNewCarrier(app, api, LOADS);
  await api.post('/dev/fixtures/invoice', { carrierId, documentTypes: [] });
  await getDocumentRow(page, 'Bill of lading').click();
  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();
  await capture('document-viewer-page');

  await app.pressButton('Zoom in or out');
  await capture('document-viewer-zoomed');

  await app.pressButton('Delete');
  await capture('document-viewer-delete');

  await app.pressButton('Cancel');
  await app.pressButton('Retag');
  await capture('document-viewer-retag');

  await app.pressButton('Close');
  await app.pressButton('Attach');
  await expect(app.getText('Your drafts')).toBeVisible();
  await capture('document-viewer-attach');
});

test('invoice form pickers', async ({ app, api, page, capture }) => {
  const { carrierId } = await openNewCarrier(app, api, LOADS);
  await api.post('/dev/fixtures/invoice', { carrierId });
  await app.openScreen('InvoiceForm');
  await app.pressButton(/Choose a broker/);
  await expect(app.getText('Your recent brokers')).toBeVisible();
  await capture('debtor-picker-recent');

  await app.getField('Broker name or MC number').fill('la');
  await expect(app.getText('Larkspan Brokerage')).toBeVisible();
  await capture('debtor-picker-search');

  await app.pressButton(/Larkhollow Logistics/);
  await app.pressButton(/bill of lading/i);
  await expect(app.getText('Or use one you saved')).toBeVisible();
  await capture('document-source-existing');

  await app.pressButton(/^Scan with the camera/);
  await chooseSample(page, 'Bill of lading');
  await expect(app.getText('Check your scan')).toBeVisible();
  await app.pressButton('Add pages');
  await app.pressButton(/^Scan with the camera/);
  await chooseSample(page, 'Lumper receipt');
  await page.getByRole('radio', { name: 'Page 2' }).waitFor();
  await capture('tag-scan-check');
});

test('documents loading and error', async ({ app, api, capture }) => {
  await app.signIn((await api.createCarrier()).email);
  await captureLoadingAndError({ app, capture }, 'documents', '/documents', () => app.openScreen('Documents'));
});

test('viewer loading and error', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('newOwner'));
  const documentId = randomUUID();
  await captureLoadingAndError({ app, capture }, 'document-viewer', `/documents/${documentId}`, () =>
    app.openScreen('DocumentViewer', { documentId }),
  );
});

test('viewer with the longest name and a failed save', async ({ app, api, page, capture }) => {
  await overrideFields(page, '/documents', { debtorName: LONGEST_NAME, origin: null, destination: null });
  await openNewCarrier(app, api, [{ loadRef: 'IR-2027-0110-88213' }]);
  await app.getText(LONGEST_NAME).waitFor();
  await capture('documents-longest');

  await app.failRequests('/documents/**');
  await getDocumentRow(page, 'Bill of lading').click();
  await expect(app.getText('We couldn’t load this page.')).toBeVisible();
  await capture('document-viewer-page-failed');

  await app.pressButton('Retag');
  await app.pressButton('Save tags');
  await expect(app.getText('Something went wrong on our side')).toBeVisible();
  await capture('document-viewer-retag-failed');
});
