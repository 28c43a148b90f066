import { expect, test } from '../support/fixtures';
import { createPayoutScenario } from '../support/payouts';

test('a charge of $150 shows in the history and makes a $1,500 invoice pay $1,305.00', async ({ api, app }) => {
  const scenario = await createPayoutScenario(api);
  const shortPaid = await scenario.createShortPay(15_000);
  await app.signIn(scenario.email);
  await app.openScreen('Payouts');
  await expect(app.getText('Comes off your next advance')).toBeVisible();

  await scenario.createInvoice('approved', { amountCents: 150_000 });
  await app.pressButton(/\$1,305\.00/);

  await expect(app.getText(`Broker paid short: ${shortPaid.number}`)).toBeVisible();
  await expect(app.getText('−$150.00')).toBeVisible();
});

test('a suspension puts a payout on hold and the statement says why', async ({ api, app }) => {
  const scenario = await createPayoutScenario(api);
  const payout = await scenario.createPayout('approved');
  await app.signIn(scenario.email);
  await app.openScreen('PayoutDetail', { payoutId: payout.id });

  await api.post(`/dev/carriers/${scenario.carrierId}/suspend`);

  await expect(app.getText('Payouts are paused while your account is suspended')).toBeVisible();
});
