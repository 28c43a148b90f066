import { expect, getDemoEmail, test } from '../support/fixtures';
import { fillCompanyForm, generateEmail, submitBankForm, waitForBankForm } from '../support/onboarding';

test('onboarding', async ({ app, api, page, capture }) => {
  const ownerApi = await app.signIn(generateEmail());
  await capture('onboarding-empty');

  await fillCompanyForm(app, { ein: '1234' });
  await app.pressButton('Continue');
  await expect(app.getText('An EIN has 9 digits')).toBeVisible();
  await capture('onboarding-invalid');

  await app.getField('EIN').fill('01-2345678');
  await app.pressButton('Continue');
  await expect(app.getText('Where should we pay you?')).toBeVisible();
  await capture('onboarding-bank');

  const formPage = await waitForBankForm(page, () => app.pressButton('Add bank account'));
  const captureForm = (state) => formPage.screenshot({ path: `screenshots/bank-form-${state}.png` });
  await formPage.setViewportSize({ width: 390, height: 844 });
  await submitBankForm(formPage, { routingNumber: '231380105' });
  await expect(formPage.getByText("That isn't a valid routing number")).toBeVisible();
  await captureForm('invalid');
  await submitBankForm(formPage);
  await expect(formPage.getByText('Bank account saved')).toBeVisible();
  await captureForm('saved');
  await formPage.reload();
  await captureForm('expired');
  await formPage.close();

  await expect(app.getText('We’re verifying your account')).toBeVisible();
  await capture('onboarding-pending');

  await app.pressButton('Correct your company details');
  await app.getField('EIN').fill('01-2345678');
  await app.failRequests('/carrier*');
  await app.pressButton('Save');
  await expect(app.getText('Something went wrong on our side')).toBeVisible();
  await capture('onboarding-correction-failed');
  await app.restoreRequests();
  await app.pressButton('Back');

  await api.post(`/dev/carriers/${(await ownerApi.get('/me')).carrier.id}/verify`);
  await expect(app.getText('You’re verified')).toBeVisible();
  await capture('onboarding-verified');
});

test('invitation', async ({ app, api, capture }) => {
  const email = generateEmail();
  await (await api.signIn((await api.createCarrier()).email)).post('/team/invitations', { email });
  await app.signIn(email);
  await expect(app.getText('Join as a driver')).toBeVisible();
  await capture('onboarding-invited');
});

test('suspended', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('suspendedOwner'));
  await app.openScreen('Verification');
  await capture('onboarding-suspended');
});
