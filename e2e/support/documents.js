import { serverUrl } from './settings';

/** The address of `POST /documents`, which the list shares. */
const isDocumentsUrl = (url) => url.origin === serverUrl && url.pathname === '/documents';

/** Takes a sample paper, such as "Bill of lading", in the open stand-in scanner or picker. */
export function chooseSample(page, label) {
  return page
    .getByRole('dialog', { name: /^Stand-in/ })
    .getByRole('button', { name: label })
    .click();
}

/** Gives `files`, in the form of Playwright's `setInputFiles`, to the open stand-in scanner or picker. */
export function chooseFiles(page, files) {
  return page
    .getByRole('dialog', { name: /^Stand-in/ })
    .locator('input[type=file]')
    .setInputFiles(files);
}

/** Scans a sample from the Documents tab and saves it as `typeLabel`, with no load. */
export async function scanDocument(page, app, { sample = 'Bill of lading', typeLabel = 'Bill of lading' } = {}) {
  await app.pressButton('Scan');
  await chooseSample(page, sample);
  await page.getByRole('radio', { name: typeLabel, exact: true }).click();
  await app.pressButton('Save without a load');
  await app.getText('Tag your scan').waitFor({ state: 'hidden' });
}

/** A new carrier's driver scans offline, is removed, and signs in again. Resolves with the owner's API client. */
export async function removeDriverWithUnsentScan(page, app, api) {
  const { email, driverEmail } = await api.createCarrier();
  const ownerApi = await api.signIn(email);
  const driverApi = await app.signIn(driverEmail);
  await app.openScreen('Documents');
  await app.setOffline(true);
  await scanDocument(page, app);
  await ownerApi.delete(`/team/members/${(await driverApi.get('/me')).user.id}`);
  await app.setOffline(false);
  await app.getField('Email').waitFor();

  await app.signIn(driverEmail);
  return ownerApi;
}

/** The row of the Documents list that starts with `typeLabel`. */
export function getDocumentRow(page, typeLabel) {
  return page.getByRole('button', { name: new RegExp(`^${typeLabel}`) });
}

/** Passes each upload to `handleUpload(route)`. Returns a function that ends the interception. */
export async function interceptUploads(page, handleUpload) {
  const handler = (route) => (route.request().method() === 'POST' ? handleUpload(route) : route.fallback());
  await page.route(isDocumentsUrl, handler);
  return () => page.unroute(isDocumentsUrl, handler);
}

/** Every document that the server shows to the user of `userApi`. */
export async function listDocuments(userApi) {
  const { items } = await userApi.get('/documents');
  return items.flatMap((group) => group.documents);
}

export function listStoredFileNames(page) {
  return page.evaluate(() => window.preview.listStoredFileNames());
}

export function denyCamera(page) {
  return page.evaluate(() => window.preview.setCameraDenied(true));
}
