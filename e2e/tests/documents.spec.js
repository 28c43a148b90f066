import {
  chooseFiles,
  chooseSample,
  denyCamera,
  getDocumentRow,
  listDocuments,
  listStoredFileNames,
  scanDocument,
} from '../support/documents';
import { expect, test } from '../support/fixtures';
import { serverUrl } from '../support/settings';

async function openDocuments(app, email) {
  const userApi = await app.signIn(email);
  await app.openScreen('Documents');
  return userApi;
}

/** A PNG of one grey level, or of random noise, which no encoder can compress. */
async function createImage(page, { width, height, gray }) {
  const dataUrl = await page.evaluate(
    (options) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: options.width, height: options.height });
      const image = new ImageData(options.width, options.height);
      image.data.forEach(
        (_, index) => (image.data[index] = index % 4 === 3 ? 255 : (options.gray ?? Math.random() * 256)),
      );
      canvas.getContext('2d').putImageData(image, 0, 0);
      return canvas.toDataURL();
    },
    { width, height, gray },
  );
  return { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

async function importPhotos(page, app, files) {
  await app.pressButton('Import a photo or PDF');
  await app.pressButton(/^Choose from photos/);
  await chooseFiles(page, files);
}

/** The orientation and the grey level, to the nearest 10, of the page that the viewer shows. */
async function readViewerPage(page, label) {
  return page.getByRole('img', { name: label }).evaluate(async (image) => {
    await image.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(image, 0, 0, 1, 1);
    const gray = Math.round(context.getImageData(0, 0, 1, 1).data[0] / 10) * 10;
    return { isLandscape: image.naturalWidth > image.naturalHeight, gray };
  });
}

test('acceptance 12: deleting an unattached document removes it from the list and from storage', async ({
  app,
  api,
  page,
}) => {
  const { email, carrierId } = await api.createCarrier();
  await api.post('/dev/fixtures/load-papers', { carrierId, documentTypes: ['bol'] });
  const userApi = await openDocuments(app, email);
  const [{ id }] = await listDocuments(userApi);

  await getDocumentRow(page, 'Bill of lading').click();
  await app.pressButton('Delete');
  await app.pressButton('Delete paper');

  await expect(app.getText('No papers yet')).toBeVisible();
  await expect(userApi.get(`/documents/${id}/file`)).rejects.toThrow('404');
});

test('acceptance 12: deleting an attached document is refused', async ({ app, api, page }) => {
  const { email, carrierId } = await api.createCarrier();
  await api.post('/dev/fixtures/invoice', { carrierId, documentTypes: ['bol'] });
  const userApi = await openDocuments(app, email);
  const [{ id }] = await listDocuments(userApi);

  await getDocumentRow(page, 'Bill of lading').click();
  await app.pressButton('Delete');

  await expect(app.getText('This paper is on an invoice, so it can’t be deleted')).toBeVisible();
  await expect(userApi.delete(`/documents/${id}`)).rejects.toThrow('409');
});

test('pages reach the server in the edited order and rotation', async ({ app, api, page }) => {
  await openDocuments(app, (await api.createCarrier()).email);
  const photos = await Promise.all([50, 120, 200].map((gray) => createImage(page, { width: 300, height: 400, gray })));
  await importPhotos(page, app, photos);

  await app.pressButton('Rotate page');
  await app.pressButton('Move page later');
  await page.getByRole('radio', { name: 'Page 1' }).click();
  await app.pressButton('Remove page');
  await app.pressButton('Remove');
  await app.pressButton('Move page later');
  await app.pressButton('Save without a load');
  await getDocumentRow(page, 'Bill of lading 2 pages').click();

  expect(await readViewerPage(page, 'Page 1 of 2')).toEqual({ isLandscape: false, gray: 200 });
  await app.pressButton('Next page');
  expect(await readViewerPage(page, 'Page 2 of 2')).toEqual({ isLandscape: true, gray: 50 });
});

test('a photo of pure noise is uploaded as at most 400 KB', async ({ app, api, page }) => {
  const userApi = await openDocuments(app, (await api.createCarrier()).email);
  await importPhotos(page, app, await createImage(page, { width: 1500, height: 2000 }));

  await app.pressButton('Save without a load');

  await expect(getDocumentRow(page, 'Bill of lading')).toContainText('Done', { timeout: 90_000 });
  const [document] = await listDocuments(userApi);
  expect(document.byteCount).toBeLessThanOrEqual(400_000);
});

test('a cancelled scan stores and queues nothing', async ({ app, api, page }) => {
  await openDocuments(app, (await api.createCarrier()).email);

  await app.pressButton('Scan');
  await app.pressButton('Cancel');

  await expect(app.getText('No papers yet')).toBeVisible();
  expect(await listStoredFileNames(page)).toEqual([]);
});

test('discarding a scan deletes its pages from the phone', async ({ app, api, page }) => {
  await openDocuments(app, (await api.createCarrier()).email);
  await app.pressButton('Scan');
  await chooseSample(page, 'Bill of lading');

  await app.pressButton('Close');
  await app.pressButton('Discard');

  await expect(app.getText('No papers yet')).toBeVisible();
  await expect.poll(() => listStoredFileNames(page)).toEqual([]);
});

test('with the camera denied, Scan offers the photo library', async ({ app, api, page }) => {
  await openDocuments(app, (await api.createCarrier()).email);
  await denyCamera(page);

  await app.pressButton('Scan');
  await app.pressButton(/^Choose from photos/);
  await chooseSample(page, 'Bill of lading');
  await app.pressButton('Save without a load');

  await expect(getDocumentRow(page, 'Bill of lading')).toContainText('Done');
});

test('with the camera denied, the source sheet reopens with the reason', async ({ app, api, page }) => {
  await app.signIn((await api.createCarrier()).email);
  await app.openScreen('InvoiceForm');
  await denyCamera(page);

  await app.pressButton(/bill of lading/i);
  await app.pressButton(/^Scan with the camera/);
  await expect(app.getText('can’t use the camera')).toBeVisible();
  await app.pressButton(/^Choose from photos/);
  await chooseSample(page, 'Bill of lading');

  await expect(app.getText('Check your scan')).toBeVisible();
});

test('a driver tags a scan with a load that the owner started', async ({ app, api, page }) => {
  const { email, driverEmail, carrierId } = await api.createCarrier();
  await api.post('/dev/fixtures/load-papers', { carrierId, loadRef: 'LD-48213', documentTypes: ['rate_confirmation'] });
  await openDocuments(app, driverEmail);

  await app.pressButton('Scan');
  await chooseSample(page, 'Bill of lading');
  await page.getByRole('radio', { name: 'Load LD-48213 needs a BOL' }).click();
  await app.pressButton('Save to this load');

  await expect(getDocumentRow(page, 'Bill of lading')).toContainText('Done');
  const { items } = await (await api.signIn(email)).get('/documents');
  expect(items.map((group) => group.documents.map(({ type }) => type))).toEqual([['bol', 'rate_confirmation']]);
});

test('retagging changes the type and the load', async ({ app, api, page }) => {
  const userApi = await openDocuments(app, (await api.createCarrier()).email);
  await scanDocument(page, app);
  await getDocumentRow(page, 'Bill of lading 1 page').click();

  await app.pressButton('Retag');
  await page.getByRole('radio', { name: 'Receipt' }).click();
  await app.pressButton('Find or add a load');
  await app.getField('Load number, broker or city').fill('QF-30952');
  await app.pressButton('Add load QF-30952');
  await app.pressButton('Save tags');

  await expect.poll(() => listDocuments(userApi)).toMatchObject([{ type: 'receipt', loadRef: 'QF-30952' }]);
});

test('search finds a load by its reference and papers by their type', async ({ app, api, page }) => {
  const { email, carrierId } = await api.createCarrier();
  await api.post('/dev/fixtures/load-papers', { carrierId, loadRef: 'LD-48213' });
  await api.post('/dev/fixtures/load-papers', { carrierId, loadRef: 'CW-77120' });
  await openDocuments(app, email);
  const rows = getDocumentRow(page, '(Bill of lading|Rate confirmation)');

  await app.getField('Search by load, broker or type').fill('ld 48213');
  await expect(rows).toHaveText([/Bill of lading/, /Rate confirmation/]);

  await app.getField('Search by load, broker or type').fill('BOL');
  await expect(rows).toHaveText([/Bill of lading/, /Bill of lading/]);
});

test('sharing hands over the file as it was uploaded, under a meaningful name', async ({ app, api, page, request }) => {
  await openDocuments(app, (await api.createCarrier()).email);
  const buffer = await (await request.get(`${serverUrl}/dev/samples/rate-confirmation.pdf?loadRef=LD-48213`)).body();
  await app.pressButton('Import a photo or PDF');
  await app.pressButton(/^Choose a PDF/);
  await chooseFiles(page, { name: 'tender.pdf', mimeType: 'application/pdf', buffer });
  await app.pressButton('Save without a load');
  await getDocumentRow(page, 'Rate confirmation 1 page').click();

  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share')]);

  expect(download.suggestedFilename()).toBe('Rate confirmation LD-48213.pdf');
  expect(Buffer.concat(await (await download.createReadStream()).toArray()).equals(buffer)).toBe(true);
});

test('a document is attached to a draft from its viewer', async ({ app, api, page }) => {
  const { email, carrierId } = await api.createCarrier();
  const draft = await api.post('/dev/fixtures/invoice', {
    carrierId,
    number: 'INV-7',
    documentTypes: ['rate_confirmation'],
  });
  const userApi = await openDocuments(app, email);
  await scanDocument(page, app);
  await getDocumentRow(page, 'Bill of lading 1 page').click();

  await app.pressButton('Attach');
  await page.getByRole('dialog').getByRole('button', { name: /INV-7/ }).click();

  await expect.poll(async () => (await userApi.get(`/invoices/${draft.id}`)).missingDocumentTypes).toEqual([]);
});
