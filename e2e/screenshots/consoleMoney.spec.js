import { expect } from '../support/fixtures';
import { isolatedTest as test } from '../support/isolatedServer';
import {
  createAchFile,
  createPayoutScenario,
  importReturnFile,
  payInvoiceInFull,
  recordDebtorPayment,
  reverseDebtorPayment,
  settleAchFile,
  suspendCarrier,
} from '../support/payouts';

const LIST_PATHS = ['payouts', 'ach-files', 'returns', 'payments', 'aging', 'reconciliation'];
const TERMS = { advanceRateBps: 9000, feeRateBps: 250 };

async function capturePage(staff, path, name) {
  await staff.page.goto(`/staff/${path}`);
  await staff.capture(name);
}

const createCarriers = (api) =>
  Promise.all([
    createPayoutScenario(api, { legalName: 'Ironleaf Freight LLC', terms: TERMS }),
    createPayoutScenario(api, { legalName: 'Muñoz Brothers Refrigerated Transport Inc.' }),
    createPayoutScenario(api, { legalName: 'Cold Spring Hauling' }),
  ]);

test('empty pages', async ({ api, staff }) => {
  const { carrierId } = await api.createCarrier();
  const debtor = await api.post('/dev/fixtures/debtor', {});
  await staff.signIn();

  for (const path of LIST_PATHS) await capturePage(staff, path, `${path}-empty`);
  await capturePage(staff, 'payments/new', 'payment-form-empty');
  await capturePage(staff, `aging/${debtor.id}`, 'aging-debtor-empty');
  await capturePage(staff, `carriers/${carrierId}/charges`, 'charges-empty');
});

test('payouts, ACH files and returns', async ({ api, staff }) => {
  const [first, second, third] = await createCarriers(api);
  const changed = await first.createPayout('approved', { amountCents: 285_000 });
  const returned = await second.createPayout('approved', { amountCents: 10_000_000 });
  await third.createPayout('approved', { amountCents: 148_050 });
  await staff.signIn();
  await createAchFile(staff);
  await staff.capture('ach-file-exported');
  await settleAchFile(staff);
  await importReturnFile(staff, returned.id, 'R02');
  await importReturnFile(staff, returned.id, 'R03');
  await importReturnFile(staff, changed.id, 'C01');
  await capturePage(staff, 'returns', 'returns-to-review');
  await capturePage(staff, `payouts/${returned.id}`, 'payout-returned');

  await third.createPayout('approved', { amountCents: 97_500 });
  await createAchFile(staff);
  await suspendCarrier(staff, third.carrierId);
  await staff.page.reload();
  await staff.capture('ach-file-outdated');
  await staff.pressButton('Void');
  await staff.page.getByLabel('Why the bank did not take it').fill('Rejected at upload: over the daily limit');
  await staff.capture('ach-file-void-dialog');
  await staff.pressButton('Void file');
  await staff.capture('ach-file-voided');
  await capturePage(staff, 'ach-files', 'ach-files-full');

  await second.createPayout('approved', { amountCents: 320_000 });
  await first.createShortPay(40_000);
  const due = await first.createPayout('approved', { amountCents: 150_000 });
  await api.put('/dev/clock', { now: '2027-01-12T21:50:00Z' });
  await first.createPayout('paid_by_debtor');
  await capturePage(staff, 'payouts', 'payouts-due');
  await capturePage(staff, 'payouts?filter=all', 'payouts-all');
  await capturePage(staff, `payouts/${due.id}`, 'payout-pending');
  await capturePage(staff, 'payouts?filter=held', 'payouts-held');
  await api.put('/dev/clock', { now: '2027-01-13T15:00:00Z' });
  await staff.signIn();
  await capturePage(staff, 'payouts', 'payouts-overdue');

  await staff.page.goto(`/staff/payouts/${due.id}`);
  await staff.pressButton('Start wire or instant payment');
  await staff.pressButton('Reserve payout');
  await staff.pressButton('Reveal numbers');
  await staff.page.getByText('Routing number').waitFor();
  await staff.capture('payout-started');
  await capturePage(staff, 'payouts', 'payouts-started');
  await api.put('/dev/clock', { now: '2027-01-13T17:20:00Z' });
  await capturePage(staff, 'payouts', 'payouts-stale');
});

test('duplicate return', async ({ api, staff }) => {
  const payout = await (await createPayoutScenario(api)).createPayout('funded');
  await api.post(`/dev/payouts/${payout.id}/return`, { code: 'R24' });
  await staff.signIn();
  await capturePage(staff, `payouts/${payout.id}`, 'payout-duplicate');

  await staff.pressButton('Carrier kept a copy');
  await staff.page.getByLabel('Who confirmed it').fill('Platte Ledge Bank, case 5531');
  await staff.capture('payout-duplicate-dialog');
  await staff.pressButton('Close without replacement');
  await staff.page.getByText('The return is closed').waitFor();
  await staff.capture('payout-duplicate-closed');
});

test('recovery', async ({ api, staff }) => {
  const carrier = await createPayoutScenario(api, { terms: TERMS });
  const invoice = await carrier.createShortPay(40_000);
  await staff.signIn();
  await recordDebtorPayment(staff, { debtorName: invoice.debtorName, amount: '400', reference: '40562' });
  await staff.capture('payment-recoverable');

  await staff.pressButton('Recover');
  await staff.capture('payment-recover-dialog');
  await staff.pressButton('Record recovery');
  await staff.page.getByText('The recovery is recorded').waitFor();
  await staff.capture('payment-recovered');
});

test('debtor payments, aging and reconciliation', async ({ api, staff }) => {
  const carriers = await createCarriers(api);
  const debtors = [];
  for (const name of ['Alderbrook Logistics', 'Marrowgate Freight Brokers']) {
    debtors.push(await api.post('/dev/fixtures/debtor', { name }));
  }
  const invoices = [];
  for (const [index, date] of ['2026-10-01', '2026-11-05', '2026-12-01', '2026-12-22', '2027-01-12'].entries()) {
    await api.put('/dev/clock', { now: `${date}T16:00:00Z` });
    const fixture = { debtorId: debtors[index % 2].id, amountCents: 185_000 + index * 31_250 };
    invoices.push(await carriers[index % 3].createInvoice('funded', { ...fixture, number: `INV-${1040 + index}` }));
  }
  await carriers[0].createShortPay(40_000, { debtorId: debtors[1].id });
  await staff.signIn();
  await capturePage(staff, 'aging', 'aging-full');
  await capturePage(staff, `carriers/${carriers[0].carrierId}/charges`, 'charges-full');
  await capturePage(staff, `payments/new?debtor=${debtors[0].id}`, 'payment-form');

  await recordDebtorPayment(staff, { debtorName: debtors[0].name, amount: '4,500', reference: '40117' });
  await staff.page.getByLabel(`Pay ${invoices[0].number} in full`).check();
  await staff.page.getByLabel(`Part paid on ${invoices[2].number}`).fill('2,325');
  await staff.capture('payment-unapplied');
  await staff.pressButton('Apply payment');
  await staff.capture('payment-partly-applied');
  await capturePage(staff, 'payments', 'payments-full');
  await capturePage(staff, `aging/${debtors[0].id}`, 'aging-debtor-full');
  await staff.page.getByRole('button', { name: 'Close short' }).first().click();
  await staff.capture('aging-close-short-dialog');

  await staff.page.goto('/staff/reconciliation');
  await staff.pressButton('Check now');
  await expect(async () => {
    await staff.page.reload();
    await expect(staff.page.getByText('Fee income')).toBeVisible({ timeout: 500 });
  }).toPass();
  await staff.capture('reconciliation-passed');
});

test('failures', async ({ api, staff }) => {
  const carrier = await createPayoutScenario(api, { terms: TERMS });
  const invoice = await carrier.createInvoice('funded');
  await staff.signIn();
  await payInvoiceInFull(staff, invoice);
  await reverseDebtorPayment(staff);
  await staff.capture('payment-bounced');

  await api.post('/dev/fixtures/failed-job');
  await capturePage(staff, 'jobs', 'failed-jobs-full');
  await api.post(`/dev/carriers/${carrier.carrierId}/discrepancy`);
  await capturePage(staff, 'reconciliation', 'reconciliation-failed');
});
