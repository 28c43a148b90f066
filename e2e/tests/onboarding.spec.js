import { expect, test } from '../support/fixtures';
import {
  completeOnboarding,
  fillCompanyForm,
  generateEmail,
  submitBankForm,
  waitForBankForm,
} from '../support/onboarding';

test('a new owner sees their verification arrive without a refresh', async ({ app, api, page }) => {
  const ownerApi = await app.signIn(generateEmail());
  await completeOnboarding(app, page);

  await api.post(`/dev/carriers/${(await ownerApi.get('/me')).carrier.id}/verify`);

  await expect(app.getText('You’re verified')).toBeVisible();
});

test('the EIN and the bank account number are not stored on the phone', async ({ app, page }) => {
  await app.signIn(generateEmail());
  await completeOnboarding(app, page, { ein: '57-3918264', accountNumber: '6048213377052' });
  const readStorage = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));

  await expect.poll(readStorage).toContain('7052');

  expect(await readStorage()).not.toMatch(/3918264|6048213377052/);
});

test('a mistyped EIN is shown at its field and keeps the other values', async ({ app }) => {
  await app.signIn(generateEmail());
  await fillCompanyForm(app, { ein: '1234' });

  await app.pressButton('Continue');

  await expect(app.getText('An EIN has 9 digits')).toBeVisible();
  await expect(app.getField('Legal name')).toHaveValue('Alder Line Haul LLC');
});

test('an intrastate carrier onboards without an MC number', async ({ app, page }) => {
  const ownerApi = await app.signIn(generateEmail());
  await fillCompanyForm(app);

  await page.getByRole('checkbox', { name: /I don't have one/ }).click();
  await app.pressButton('Continue');

  await expect(app.getText('Where should we pay you?')).toBeVisible();
  expect((await ownerApi.get('/me')).carrier.company.mcNumber).toBeNull();
});

test('the bank form keeps what was typed after a wrong routing number', async ({ app, page }) => {
  await app.signIn(generateEmail());
  await fillCompanyForm(app);
  await app.pressButton('Continue');
  const formPage = await waitForBankForm(page, () => app.pressButton('Add bank account'));

  await submitBankForm(formPage, { routingNumber: '231380105', accountNumber: '44001290' });

  await expect(formPage.getByText("That isn't a valid routing number")).toBeVisible();
  await expect(formPage.getByLabel('Account number again')).toHaveValue('44001290');
});
