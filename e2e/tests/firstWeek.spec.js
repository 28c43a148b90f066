import { createAppDriver } from '../support/app';
import { chooseFiles, chooseSample } from '../support/documents';
import { expect } from '../support/fixtures';
import { runPump } from '../support/fuelCards';
import { isolatedTest } from '../support/isolatedServer';
import { completeOnboarding } from '../support/onboarding';
import { createAchFile, recordDebtorPayment, settleAchFile } from '../support/payouts';

const OWNER_EMAIL = 'kit@alder.example';
const DRIVER_EMAIL = 'dana@alder.example';
const BILLING_EMAIL = 'ap@larkhollow.example';
/** The broker of the sample rate confirmation, which is for $2,000.00. */
const BROKER_NAME = 'Larkhollow Logistics';
const CREDIT_FILE = `Name,Grade,MC,Days to Pay,Approved,Billing E-mail\n${BROKER_NAME},A,9041872,24,Yes,${BILLING_EMAIL}\n`;
const TUESDAY_AFTER_CUTOFF = '2027-01-12T20:30:00Z';
const WEDNESDAY_MORNING = '2027-01-13T15:00:00Z';

const test = isolatedTest.extend({
  /** The driver's phone, as `{ app, page }`. */
  driver: async ({ browser, api }, provide) => {
    const page = await browser.newPage();
    await provide({ app: createAppDriver(page, api), page });
    await page.close();
  },
});

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const clickLink = (staff, name) => staff.page.getByRole('link', { name }).first().click();
const expectText = (app, text) => expect(app.getText(text).first()).toBeVisible();

async function signInWithCode(app, api, email) {
  await app.open();
  await app.getField('Email').fill(email);
  await app.pressButton('Email me a code');
  await app.getField('6-digit code').waitFor();
  await app.getField('6-digit code').fill(await api.readCode(email));
}

/** Leaves the owner on Funding, with the load's rate confirmation in Documents. */
async function importRateConfirmation({ app, page, api }, loadRef) {
  const response = await page.request.get(`${api.serverUrl}/dev/samples/rate-confirmation.pdf`, {
    params: { loadRef },
  });
  await openTab(page, 'Documents');
  await app.pressButton('Import a photo or PDF');
  await app.pressButton(/^Choose a PDF/);
  await chooseFiles(page, { name: `${loadRef}.pdf`, mimeType: 'application/pdf', buffer: await response.body() });
  await app.pressButton('Save without a load');
  await openTab(page, 'Funding');
}

async function scanBillOfLading({ app, page }, buttonName) {
  await app.pressButton(buttonName);
  await chooseSample(page, 'Bill of lading');
  await app.pressButton('Use this page');
}

async function openFirstReview(staff) {
  await clickLink(staff, /^Review queue/);
  await clickLink(staff, 'Start with the first');
}

test('a carrier goes from sign-up to a closed invoice on an empty system', async ({
  api,
  app,
  page,
  driver,
  staff,
}) => {
  test.setTimeout(600_000);
  const owner = { app, page, api };

  await test.step('staff import the credit file', async () => {
    await staff.signIn();
    await clickLink(staff, 'Imports');
    await staff.pressButton('Import Credit file');
    const file = { name: 'brokers.csv', mimeType: 'text/csv', buffer: Buffer.from(CREDIT_FILE) };
    await staff.page.getByRole('dialog').getByLabel('File', { exact: true }).setInputFiles(file);
    await staff.pressButton('Import file');
    await expect(staff.page.getByText('No row was skipped')).toBeVisible();
  });

  await test.step('the owner signs up, and staff verify the carrier and its bank account', async () => {
    await signInWithCode(app, api, OWNER_EMAIL);
    await completeOnboarding(app, page);
    await app.pressButton('Look around the app');
    await clickLink(staff, /^Carriers/);
    await clickLink(staff, 'Alder Line Haul LLC');
    await staff.pressButton('Verify carrier');
    await staff.pressButton('Open factoring');
    await staff.pressButton('Verify account');
    await staff.pressButton('Allow payouts');
    await expectText(app, /2 pm cut-off/);
  });

  await test.step('the driver joins', async () => {
    await openTab(page, 'More');
    await app.pressButton(/^Team/);
    await app.pressButton('Invite a driver');
    await app.getField('Driver’s email').fill(DRIVER_EMAIL);
    await app.pressButton('Send invitation');
    await expectText(app, 'Invited');
    await app.pressButton('Back');
    await signInWithCode(driver.app, api, DRIVER_EMAIL);
    await driver.app.pressButton('Join as a driver');
    await expectText(app, '1 driver');
  });

  await test.step('staff issue a fuel card, which buys 100 gallons', async () => {
    await app.pressButton(/^Fuel card/);
    await app.pressButton('Request a card');
    await app.pressButton('Send request');
    await expectText(app, 'Request sent');
    await clickLink(staff, /^Fuel cards/);
    await clickLink(staff, 'Alder Line Haul LLC');
    await staff.pressButton(/^Issue/);
    await staff.page.getByLabel("Processor's card id").fill('card_1');
    await staff.page.getByLabel('Last four digits').fill('4412');
    await staff.pressButton('Activate card');
    await staff.pressButton('Set credit limit');
    await staff.page.getByRole('textbox', { name: 'Credit limit' }).fill('2,500');
    await staff.pressButton('Save limit');
    await expectText(app, '$2,500.00 credit limit');
    const [card] = await api.get('/dev/fuel-cards');
    await runPump(api, card.id, { gallons: 100 });
    await expectText(app, '$329.90');
    await app.pressButton('Back');
  });

  await test.step('the driver scans the bill of lading offline, and the owner submits', async () => {
    await importRateConfirmation(owner, 'LH-58213');
    await expectText(driver.app, '1 to scan');
    await driver.app.setOffline(true);
    await scanBillOfLading(driver, 'Scan: load LH-58213');
    await expectText(driver.app, '1 to send');
    await driver.app.setOffline(false);
    await app.pressButton('Invoice load LH-58213');
    await app.pressButton('Continue');
    await app.pressButton('Submit');
    await expectText(app, 'Pays today if it’s approved by 2 pm');
  });

  await test.step('staff reject the bill of lading, the driver rescans it, and the owner resubmits', async () => {
    await openFirstReview(staff);
    await staff.pressButton('Reject');
    await staff.page.getByLabel('Reason').selectOption({ label: 'A paper is hard to read' });
    await staff.page.getByLabel('Document to fix').selectOption({ label: '2. Bill of lading' });
    await staff.pressButton('Reject and go to next');
    await scanBillOfLading(driver, 'Rescan: load LH-58213');
    await expectText(app, /^A new scan is already in/);
    await app.pressButton('Fix and resubmit');
    await app.pressButton('Continue');
    await app.pressButton('Submit');
    await expectText(app, 'Pays today if it’s approved by 2 pm');
  });

  await test.step('an invoice approved before the cut-off is funded that day, and the broker is billed', async () => {
    await openFirstReview(staff);
    await clickLink(staff, BROKER_NAME);
    await staff.pressButton('Verify address');
    await staff.pressButton('Mark verified');
    await openFirstReview(staff);
    await staff.pressButton('Approve and go to next');
    await expectText(app, 'Pays today to account ••9158');
    await createAchFile(staff);
    await settleAchFile(staff);
    await expectText(app, 'Broker billed');
    expect(await api.get('/dev/mail', { to: BILLING_EMAIL })).toMatchObject([
      { body: expect.stringContaining('Amount due: $2,000.00') },
    ]);
  });

  await test.step('an invoice approved after the cut-off repays the card and is due the next day', async () => {
    await api.put('/dev/clock', { now: TUESDAY_AFTER_CUTOFF });
    await app.restart();
    await importRateConfirmation(owner, 'LH-58214');
    await scanBillOfLading(driver, 'Scan: load LH-58214');
    await app.pressButton('Invoice load LH-58214');
    await app.pressButton('Continue');
    await page.getByRole('switch', { name: /^Pay the fuel card/ }).click();
    await expectText(app, /\$1,610\.10 goes to your bank tomorrow/);
    await app.pressButton('Submit');
    await expectText(app, 'Your fuel card balance comes out of this advance.');
    await openFirstReview(staff);
    await staff.pressButton('Approve and go to next');
    await app.pressButton('Back');
    await expect(app.getButton(/^Next payout · Jan 13\s*\$1,610\.10/)).toBeVisible();
  });

  await test.step('the next day’s ACH file pays it', async () => {
    await api.put('/dev/clock', { now: WEDNESDAY_MORNING });
    // The staff session lasts 12 hours.
    await staff.signIn();
    await createAchFile(staff);
    await settleAchFile(staff);
    await expect(app.getButton(/^Last payout · Jan 13\s*\$1,610\.10\s*Paid/)).toBeVisible();
  });

  await test.step('the broker pays one invoice in full and the other $150.00 short', async () => {
    await app.pressButton(/INV-1002/);
    await recordDebtorPayment(staff, { debtorName: BROKER_NAME, amount: '3,850', reference: '40117' });
    await staff.page.getByLabel('Pay INV-1001 in full').check();
    await staff.page.getByLabel('Part paid on INV-1002').fill('1,850');
    await staff.pressButton('Apply payment');
    await clickLink(staff, 'Aging');
    await clickLink(staff, BROKER_NAME);
    await staff.pressButton(/^Close/);
    await staff.page.getByLabel('Who bears').selectOption({ label: "Charge it to the carrier's next advance" });
    await staff.pressButton('Close invoice');
    await expectText(app, /left \$150\.00 unpaid\. \$150\.00 comes off your next advance/);
    await app.pressButton('Back');
    await expect(app.getButton(/INV-1001.*Broker paid/)).toBeVisible();
  });

  await test.step('the report and the ledger agree', async () => {
    await openTab(page, 'More');
    await app.pressButton(/^Reports/);
    // $4,000.00 of revenue, less $120.00 of fees and $329.90 of fuel.
    await expectText(app, '$3,550.10');
    await clickLink(staff, /^Reconciliation/);
    await staff.pressButton('Check now');
    await expect(async () => {
      await staff.page.reload();
      await expect(staff.page.getByRole('row', { name: /Fee income.*\$120\.00/ })).toBeVisible({ timeout: 500 });
    }).toPass();
    await expect(staff.page.getByText('Every cent is accounted for')).toBeVisible();
  });
});
