import { readFile } from 'node:fs/promises';

/** A fresh carrier, and the dev controls that move its money. */
export async function createPayoutScenario(api, { terms, ...carrierFixture } = {}) {
  const { email, carrierId } = await api.createCarrier(carrierFixture);
  if (terms) await api.post(`/dev/carriers/${carrierId}/terms`, terms);
  const getLastPayout = async () => (await api.get(`/dev/carriers/${carrierId}/payouts`))[0];
  const createInvoice = (status, fixture) => api.post('/dev/fixtures/invoice', { carrierId, status, ...fixture });

  return {
    email,
    carrierId,
    createInvoice,
    getLastPayout,

    /** Returns the last payout of a new invoice in `status`. */
    async createPayout(status, fixture) {
      await createInvoice(status, fixture);
      return getLastPayout();
    },

    /** Funds an invoice that its debtor then pays short, which charges the carrier. */
    async createShortPay(shortfallCents, fixture) {
      const invoice = await createInvoice('funded', fixture);
      await api.post(`/dev/invoices/${invoice.id}/debtor-payment`, { shortfallCents });
      return invoice;
    },
  };
}

/** Uploads the file with which the bank returns, or asks to correct, a payout that left by ACH. */
export async function importReturnFile(staff, payoutId, code) {
  const response = await staff.page.request.get(`/dev/payouts/${payoutId}/return-file`, { params: { code } });
  await staff.page.goto('/staff/returns');
  await staff.pressButton('Import a return file');
  const file = { name: 'returns.ach', mimeType: 'text/plain', buffer: await response.body() };
  await staff.page.getByRole('dialog').getByLabel('File', { exact: true }).setInputFiles(file);
  await staff.pressButton('Import file');
  await staff.page.waitForURL('/staff/imports/*');
}

/** Leaves the console on the new file's page. */
export async function createAchFile(staff) {
  await staff.page.goto('/staff/payouts');
  await staff.pressButton('Create ACH file');
  await staff.pressButton('Create file');
  await staff.page.waitForURL('/staff/ach-files/*');
}

/** Returns the text of the ACH file whose page is open. */
export async function downloadAchFile(staff) {
  const download = staff.page.waitForEvent('download');
  await staff.pressButton('Download');
  return readFile(await (await download).path(), 'ascii');
}

export async function settleAchFile(staff) {
  await downloadAchFile(staff);
  await staff.pressButton('Mark settled');
  await staff.pressButton('Yes, it settled');
  await staff.page.getByText('The file is settled').waitFor();
}

/** Leaves the console on the new payment's page. */
export async function recordDebtorPayment(staff, { debtorName, amount, reference }) {
  await staff.page.goto(`/staff/payments/new?q=${encodeURIComponent(debtorName)}`);
  await staff.page.getByRole('link', { name: debtorName }).click();
  await staff.page.getByLabel('Amount').fill(amount);
  await staff.page.getByLabel('Check number or reference').fill(reference);
  await staff.pressButton('Record payment');
  await staff.page.getByText('The payment is recorded').waitFor();
}

/** Records and applies a check for an invoice of $2,000.00, and leaves the console on the payment's page. */
export async function payInvoiceInFull(staff, invoice) {
  await recordDebtorPayment(staff, { debtorName: invoice.debtorName, amount: '2,000', reference: '40117' });
  await staff.page.getByLabel(`Pay ${invoice.number} in full`).check();
  await staff.pressButton('Apply payment');
  await staff.page.getByText('The payment is applied').waitFor();
}

/** The console must be on the payment's page. */
export async function reverseDebtorPayment(staff) {
  await staff.pressButton('Reverse');
  await staff.page.getByLabel('Reason').fill('Insufficient funds');
  await staff.pressButton('Reverse payment');
  await staff.page.getByText('The payment is reversed').waitFor();
}

export async function suspendCarrier(staff, carrierId) {
  await staff.page.request.post(`/staff/carriers/${carrierId}/suspend`, {
    form: { reason: 'Insurance lapsed' },
    headers: { 'Sec-Fetch-Site': 'same-origin' },
  });
}
