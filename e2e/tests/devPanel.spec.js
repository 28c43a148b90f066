import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { getBrokerField, importRateConfirmation, scanBillOfLading } from '../support/invoiceForm';
import { completeOnboarding, generateEmail } from '../support/onboarding';

test.use({ viewport: { width: 1280, height: 900 } });

const getSection = (page, name) => page.getByRole('region', { name });

async function signInFromMailbox({ app, page }) {
  await app.open();
  await app.getField('Email').fill(generateEmail());
  await app.pressButton('Email me a code');
  const subject = await getSection(page, 'Mailbox').getByRole('strong').textContent();
  await app.getField('6-digit code').fill(/\d{6}/.exec(subject)[0]);
}

async function addBroker(app, name) {
  await getBrokerField(app).click();
  await app.pressButton('Add a new broker');
  await app.getField('Company name').fill(name);
  await app.pressButton('Add broker');
}

test('a newcomer reaches a funded invoice with only the app and the dev panel', async ({ app, page }) => {
  const brokerName = `Wexmoor Freight ${randomUUID().slice(0, 8)}`;
  await signInFromMailbox({ app, page });
  await completeOnboarding(app, page);

  await app.pressButton('Verify carrier and bank');
  await app.pressButton('Go to Funding');
  await app.pressButton('New invoice');
  await addBroker(app, brokerName);
  await importRateConfirmation({ app, page });
  await expect(app.getText('Filled in from your rate con')).toBeVisible();
  await scanBillOfLading({ app, page });
  await app.pressButton('Continue');
  await expect(app.getText("This debtor isn't approved for factoring")).toBeVisible();
  await getSection(page, 'Staff: brokers').getByRole('combobox').selectOption({ label: brokerName });
  await app.pressButton('Approve broker');
  await expect(app.getText('Before you can submit')).toBeHidden();
  await app.pressButton('Submit');
  for (const step of ['Start review', 'Approve', 'Mark payout paid']) await app.pressButton(step);

  await expect(app.getText(/Paid to you\s*Funded/)).toBeVisible();
});

test('a test login replaces the signed-in user with one tap', async ({ app }) => {
  await app.open();
  await app.pressButton(/^Established owner/);
  await expect(app.getText('Available today')).toBeVisible();

  await app.pressButton(/^Driver for the established owner/);

  await expect(app.getText('Your paperwork', { exact: true })).toBeVisible();
});
