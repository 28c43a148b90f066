import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

export function generateEmail() {
  return `kit.${randomUUID().slice(0, 8)}@carrier.example`;
}

export async function fillCompanyForm(app, { ein = '01-2345678' } = {}) {
  await app.getField('Your name').fill('Kit Alder');
  await app.getField('Legal name').fill('Alder Line Haul LLC');
  await app.getField('DOT number').fill('US DOT 9412207');
  await app.getField('MC number').fill('MC-09127001');
  await app.getField('EIN').fill(ein);
}

/** Runs `openForm`, and returns the page of the hosted bank form that it opens. */
export async function waitForBankForm(page, openForm) {
  const popup = page.waitForEvent('popup');
  await openForm();
  return popup;
}

export async function submitBankForm(formPage, { routingNumber = '231380104', accountNumber = '7710020039158' } = {}) {
  await formPage.getByLabel('Routing number').fill(routingNumber);
  await formPage.getByLabel('Account number', { exact: true }).fill(accountNumber);
  await formPage.getByLabel('Account number again').fill(accountNumber);
  await formPage.getByRole('button', { name: 'Save bank account' }).click();
}

/** Takes a signed-in user with no carrier through the company form and the bank form. */
export async function completeOnboarding(app, page, values) {
  await fillCompanyForm(app, values);
  await app.pressButton('Continue');
  const formPage = await waitForBankForm(page, () => app.pressButton('Add bank account'));
  await submitBankForm(formPage, values);
  await expect(formPage.getByText('Bank account saved')).toBeVisible();
  await formPage.close();
  await expect(app.getText('We’re verifying your account')).toBeVisible();
}
