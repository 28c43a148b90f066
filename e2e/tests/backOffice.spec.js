import { expect } from '../support/fixtures';
import { isolatedTest as test } from '../support/isolatedServer';
import { submitBankForm, waitForBankForm } from '../support/onboarding';
import {
  createAchFile,
  createPayoutScenario,
  downloadAchFile,
  importReturnFile,
  payInvoiceInFull,
  settleAchFile,
} from '../support/payouts';

test('staff take an invoice from submitted to paid by the debtor, and the app shows each step', async ({
  api,
  app,
  staff,
}) => {
  const scenario = await createPayoutScenario(api, { terms: { advanceRateBps: 9000, feeRateBps: 250 } });
  const invoice = await scenario.createInvoice('submitted');
  const expectInApp = (text) => expect(app.getText(text, { exact: true }).first()).toBeVisible();
  await app.signIn(scenario.email);
  await app.openScreen('Invoices');
  await app.pressButton(new RegExp(invoice.number));
  await expectInApp('Submitted');
  await staff.signIn();

  await test.step('review and approve', async () => {
    await staff.page.goto(`/staff/invoices/${invoice.id}`);
    await staff.pressButton('Start review');
    await expect(app.getButton('Withdraw')).toBeHidden();
    await staff.pressButton('Approve and go to next');
    await expectInApp('Scheduled');
  });

  await test.step('send the advance in an ACH file', async () => {
    await createAchFile(staff);
    await expectInApp('On its way');
    expect(await downloadAchFile(staff)).toMatch(/^622.{26}0000180000/m);
    await settleAchFile(staff);
    await expectInApp('Paid to you');
  });

  await test.step('apply the debtor’s check', async () => {
    await payInvoiceInFull(staff, invoice);
    await expectInApp('Reserve release');
    await expectInApp('Broker paid');
  });

  await test.step('wire the reserve release', async () => {
    await app.pressButton(/Reserve release/);
    await staff.page.goto('/staff/payouts');
    await staff.page.getByRole('link', { name: 'Calloway Transport LLC' }).click();
    await staff.pressButton('Start wire or instant payment');
    await staff.pressButton('Reserve payout');
    await staff.pressButton('Record reference');
    await staff.page.getByLabel("Bank's reference").fill('FED-20931');
    await staff.pressButton('Mark as paid');
    await expectInApp('FED-20931');
    await expectInApp('$150.00');
  });

  await test.step('reconcile', async () => {
    await staff.page.goto('/staff/reconciliation');
    await staff.pressButton('Check now');
    await expect(async () => {
      await staff.page.reload();
      await expect(staff.page.getByRole('row', { name: /Fee income.*\$50\.00/ })).toBeVisible({ timeout: 500 });
    }).toPass();
    await expect(staff.page.getByText('Every cent is accounted for')).toBeVisible();
  });
});

test('a returned advance is replaced once the owner adds an account and staff verify it', async ({
  api,
  app,
  page,
  staff,
}) => {
  const scenario = await createPayoutScenario(api);
  const advance = await scenario.createPayout('approved');
  await app.signIn(scenario.email);
  await staff.signIn();
  await createAchFile(staff);
  await settleAchFile(staff);

  await importReturnFile(staff, advance.id, 'R02');
  await expect(app.getText('Your bank returned $1,940.00.')).toBeVisible();

  await app.pressButton('Add a bank account');
  await app.pressButton('Change bank account');
  await expect(app.getField('6-digit code')).toBeVisible();
  const code = await api.readCode(scenario.email);
  await submitBankForm(await waitForBankForm(page, () => app.getField('6-digit code').fill(code)));
  await app.openScreen('Payouts');
  await expect(app.getText('We’re verifying your new bank account')).toBeVisible();

  await staff.page.goto(`/staff/carriers/${scenario.carrierId}`);
  await staff.pressButton('Verify account');
  await staff.pressButton('Allow payouts');

  await expect(app.getText('Replaced', { exact: true })).toBeVisible();
  await app.pressButton(/Scheduled/);
  await expect(app.getText('Arrives today in account ••9158')).toBeVisible();
});
