import { expect } from '@playwright/test';

import { chooseSample } from './documents';
import { serverUrl } from './settings';

/** Brokers of the demo data. */
export const APPROVED_BROKER = 'Larkhollow Logistics';
export const UNAPPROVED_BROKER = 'Drayvale Brokers';

export async function findBrokerId(owner, name = APPROVED_BROKER) {
  const { items } = await owner.get('/debtors/search', { q: name });
  return items[0].id;
}

export function getBrokerField(app) {
  return app.getButton(/^(Credit grade \w )?Broker/);
}

export async function chooseBroker({ app, page }, name) {
  await getBrokerField(app).click();
  await app.getField('Broker name or MC number').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens a new invoice and waits for its suggested number. */
export async function openNewInvoice(app) {
  await app.openScreen('InvoiceForm');
  await expect(app.getField('Invoice number')).not.toHaveValue('');
}

export async function fillInvoice(
  { app, page },
  { broker = APPROVED_BROKER, amount = '2000', loadRef = 'LD-48213' } = {},
) {
  await chooseBroker({ app, page }, broker);
  await app.getField('Amount').fill(amount);
  await app.getField('Load reference').fill(loadRef);
}

/** Presses `buttonName` and scans the stand-in scanner's sample paper. */
export async function scanBillOfLading({ app, page }, buttonName = /^Scan the bill of lading/) {
  await app.pressButton(buttonName);
  await app.pressButton(/^Scan with the camera/);
  await chooseSample(page, 'Bill of lading');
  await app.pressButton('Use this page');
  await expect(app.getText('Check your scan')).toBeHidden();
}

export async function importRateConfirmation({ app, page }) {
  await app.pressButton(/^Add the rate confirmation/);
  await app.pressButton(/^Choose a PDF/);
  await chooseSample(page, 'Rate confirmation');
}

export async function addCharge({ app, page }, kind, amount) {
  await app.pressButton('Add charge');
  await page.getByRole('radio', { name: kind }).click();
  await app.getField('Charge amount').fill(amount);
  await app.pressButton('Add to invoice');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Changes a draft as the owner's other phone would. */
export async function editElsewhere(owner, id, changes) {
  return owner.put(`/invoices/${id}`, { ...(await owner.get(`/invoices/${id}`)), ...changes });
}

/** Lets the next `method` request to `pathPattern` reach the server, and drops its response. */
export async function loseNextResponse(page, method, pathPattern) {
  let isLost = false;
  await page.route(`${serverUrl}${pathPattern}`, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    return route.abort('connectionreset');
  });
}

export async function listInvoices(owner) {
  return (await owner.get('/invoices')).items;
}
