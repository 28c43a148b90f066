import { expect, getDemoEmail, test } from '../support/fixtures';
import { createLargestFields } from '../support/invoices';
import { createPayoutScenario, payInvoiceInFull, recordDebtorPayment, reverseDebtorPayment } from '../support/payouts';

async function captureStatement(app, capture, payout, state) {
  await app.openScreen('Payouts');
  await app.openScreen('PayoutDetail', { payoutId: payout.id });
  await expect(app.getText('Payout total')).toBeVisible();
  await capture(`payout-statement-${state}`);
  await app.pressButton('Back');
}

test('payout history', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('owner'));
  await app.openScreen('Payouts');
  await expect(app.getText('Paid', { exact: true }).first()).toBeVisible();
  await capture('payouts-list');

  await app.setOffline(true);
  await capture('payouts-offline');
});

test('payout history loading', async ({ api, app, capture }) => {
  await app.signIn((await api.createCarrier()).email);
  await app.stallRequests('/payouts');
  await app.openScreen('Payouts');
  await capture('payouts-loading');
});

test('payout history failing, then empty', async ({ api, app, capture }) => {
  await app.signIn((await api.createCarrier()).email);
  await app.failRequests('/payouts');
  await app.openScreen('Payouts');
  await expect(app.getText('We couldn’t load this')).toBeVisible();
  await capture('payouts-error');

  await app.restoreRequests();
  await app.pressButton('Retry');
  await expect(app.getText('No payouts yet')).toBeVisible();
  await capture('payouts-empty');
});

test('statements', async ({ api, app, capture }) => {
  const scenario = await createPayoutScenario(api, { terms: { advanceRateBps: 9000, feeRateBps: 250 } });
  await scenario.createShortPay(4000);
  const release = await scenario.getLastPayout();
  await scenario.createShortPay(30_000);
  const advance = await scenario.createPayout('funded', { amountCents: 150_000 });
  const largest = await scenario.createPayout('approved', await createLargestFields(api));
  await app.signIn(scenario.email);

  await captureStatement(app, capture, advance, 'paid');
  await captureStatement(app, capture, release, 'release');
  await captureStatement(app, capture, largest, 'scheduled');
});

test('returned and held payouts', async ({ api, app, capture }) => {
  const scenario = await createPayoutScenario(api);
  const returned = await scenario.createPayout('funded');
  const held = await scenario.createPayout('approved', { amountCents: 320_000 });
  await scenario.createShortPay(15_000, { amountCents: 165_000 });
  await api.post(`/dev/payouts/${returned.id}/return`, { code: 'R02' });
  await app.signIn(scenario.email);
  await expect(app.getText('Your bank returned')).toBeVisible();
  await capture('funding-payout-returned');

  await app.openScreen('Payouts');
  await expect(app.getText('Comes off your next advance')).toBeVisible();
  await capture('payouts-returned');
  await captureStatement(app, capture, returned, 'returned');
  await captureStatement(app, capture, held, 'held');
});

test('replaced and cancelled payouts', async ({ api, app, capture, staff }) => {
  const scenario = await createPayoutScenario(api, { terms: { advanceRateBps: 9000, feeRateBps: 250 } });
  const debtor = await api.post('/dev/fixtures/debtor', { name: `Marrowgate ${crypto.randomUUID().slice(0, 8)}` });
  await staff.signIn();
  await payInvoiceInFull(staff, await scenario.createInvoice('funded', { debtorId: debtor.id }));
  await reverseDebtorPayment(staff);
  const cancelled = await scenario.getLastPayout();
  const replaced = await scenario.createPayout('funded');
  await api.post(`/dev/payouts/${replaced.id}/return`, { code: 'R16' });
  await staff.page.goto(`/staff/payouts/${replaced.id}`);
  await staff.pressButton('Send again');
  await staff.pressButton('Create replacement');
  await staff.page.getByText('This replacement is ready').waitFor();
  await app.signIn(scenario.email);

  await captureStatement(app, capture, cancelled, 'cancelled');
  await captureStatement(app, capture, replaced, 'replaced');
  await captureStatement(app, capture, await scenario.getLastPayout(), 'replacement');
});

test('duplicate return and late payment', async ({ api, app, capture, staff }) => {
  const scenario = await createPayoutScenario(api, { terms: { advanceRateBps: 9000, feeRateBps: 250 } });
  const debtor = await api.post('/dev/fixtures/debtor', { name: `Quillon ${crypto.randomUUID().slice(0, 8)}` });
  const duplicate = await scenario.createPayout('funded');
  await api.post(`/dev/payouts/${duplicate.id}/return`, { code: 'R24' });
  await scenario.createShortPay(40_000, { debtorId: debtor.id });
  await staff.signIn();
  await recordDebtorPayment(staff, { debtorName: debtor.name, amount: '400', reference: '40562' });
  await staff.pressButton('Recover');
  await staff.pressButton('Record recovery');
  await staff.page.getByText('The recovery is recorded').waitFor();
  await app.signIn(scenario.email);
  await expect(app.getText('as a duplicate')).toBeVisible();
  await capture('funding-payout-duplicate');

  await captureStatement(app, capture, duplicate, 'duplicate');
  await captureStatement(app, capture, await scenario.getLastPayout(), 'late-payment');
});
