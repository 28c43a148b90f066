import { chooseSample } from './documents';

export async function sendMessage(app, text) {
  await app.getField('Write a message').fill(text);
  await app.pressButton('Send');
}

/** Scans a sample paper into the support chat's composer. */
export async function attachScan(app, page) {
  await app.pressButton('Attach a photo or PDF');
  await app.pressButton(/^Scan with the camera/);
  await chooseSample(page, 'Bill of lading');
  await app.pressButton('Save without a load');
  await app.getButton('Remove attachment').waitFor();
}
