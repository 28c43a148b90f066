import { expect, test } from '../support/fixtures';
import { generateEmail, submitBankForm, waitForBankForm } from '../support/onboarding';

async function openAsOwner({ app, api }, routeName) {
  const carrier = await api.createCarrier();
  const ownerApi = await app.signIn(carrier.email);
  await app.openScreen(routeName);
  return { ...carrier, ownerApi };
}

const confirmDialog = (page, name) => page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();

test('acceptance check 11: a driver has no Reports, and Funding shows no amounts', async ({ app, api, page }) => {
  const { carrierId, driverEmail } = await api.createCarrier();
  await api.post('/dev/fixtures/invoice', { carrierId, status: 'funded', loadRef: 'LD-48213' });
  await app.signIn(driverEmail);

  await expect(app.getText('LD-48213').first()).toBeVisible();
  await expect(page.locator('.phone')).not.toContainText('$');

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(app.getText('Fuel card', { exact: true })).toBeVisible();
  await expect(app.getText('Reports')).toHaveCount(0);
});

test('an owner invites a driver by e-mail', async ({ app, api }) => {
  await openAsOwner({ app, api }, 'Team');
  const email = generateEmail();

  await app.pressButton('Invite a driver');
  await app.getField('Driver’s email').fill(email);
  await app.pressButton('Send invitation');

  await expect(app.getText('Invited', { exact: true })).toBeVisible();
  await expect.poll(() => api.get('/dev/mail', { to: email })).toHaveLength(1);
});

async function signInAsInvitedUser({ app, api }) {
  const email = generateEmail();
  const ownerApi = await api.signIn((await api.createCarrier()).email);
  await ownerApi.post('/team/invitations', { email });
  return { ownerApi, driverApi: await app.signIn(email) };
}

test('an invited user joins as a driver', async ({ app, api, page }) => {
  const { driverApi } = await signInAsInvitedUser({ app, api });

  await app.pressButton('Join as a driver');

  await expect(page.getByRole('tab', { name: 'Funding' })).toBeVisible();
  expect((await driverApi.get('/me')).user.role).toBe('driver');
});

test('an invited user declines and gets the company form', async ({ app, api, page }) => {
  await signInAsInvitedUser({ app, api });

  await app.pressButton('Decline');
  await confirmDialog(page, 'Decline');

  await expect(app.getField('Legal name')).toBeVisible();
});

test('a cancelled invitation leaves the recipient’s screen without a refresh', async ({ app, api }) => {
  const { ownerApi } = await signInAsInvitedUser({ app, api });
  await expect(app.getButton('Join as a driver')).toBeVisible();
  const [invitation] = (await ownerApi.get('/team')).invitations;

  await ownerApi.delete(`/team/invitations/${invitation.id}`);

  await expect(app.getField('Legal name')).toBeVisible();
});

test('a removed driver is signed out at once', async ({ app, api }) => {
  const { email, driverEmail } = await api.createCarrier();
  const driverApi = await app.signIn(driverEmail);

  await (await api.signIn(email)).delete(`/team/members/${(await driverApi.get('/me')).user.id}`);

  await expect(app.getText('You were signed out')).toBeVisible();
});

test('changing the bank account takes a mailed code and puts it in review', async ({ app, api, page }) => {
  const { email } = await openAsOwner({ app, api }, 'BankAccount');
  await app.pressButton('Change bank account');
  await expect(app.getField('6-digit code')).toBeVisible();
  const code = await api.readCode(email);

  await submitBankForm(await waitForBankForm(page, () => app.getField('6-digit code').fill(code)));

  await expect(app.getText('Checking ••9158')).toBeVisible();
  await expect(app.getText('We’re verifying this account')).toBeVisible();
});

test('turning a notification off is saved', async ({ app, api, page }) => {
  const { ownerApi } = await openAsOwner({ app, api }, 'Notifications');

  await page.getByRole('switch', { name: /An invoice is funded/ }).click();

  await expect.poll(async () => (await ownerApi.get('/me')).user.mutedNotifications).toEqual(['invoice_funded']);
});

test('choosing Spanish changes the app and the mail', async ({ app, api, page }) => {
  const { ownerApi } = await openAsOwner({ app, api }, 'More');

  await app.pressButton(/Language/);
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(app.getText('Claro u oscuro')).toBeVisible();
  await expect.poll(async () => (await ownerApi.get('/me')).user.language).toBe('es');
});

test('signing out removes the cached data from the phone', async ({ app, api, page }) => {
  await openAsOwner({ app, api }, 'More');
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Calloway');

  await app.pressButton('Sign out');
  await confirmDialog(page, 'Sign out');

  await expect(app.getField('Email')).toBeVisible();
  await expect.poll(readStorage).not.toContain('Calloway');
});

test('signing out everywhere ends the other sessions', async ({ app, api, page }) => {
  const { ownerApi } = await openAsOwner({ app, api }, 'Profile');

  await app.pressButton(/Sign out everywhere/);
  await confirmDialog(page, 'Sign out everywhere');

  await expect(app.getField('Email')).toBeVisible();
  await expect(ownerApi.get('/me')).rejects.toThrow('401');
});

test('an owner asks to close the account', async ({ app, api, page }) => {
  await openAsOwner({ app, api }, 'CloseAccount');

  await app.pressButton('Ask to close my account');
  await confirmDialog(page, 'Ask to close');

  await expect(app.getText(/You asked us on .* to close this account/)).toBeVisible();
});

test('a driver deletes their account at once', async ({ app, api, page }) => {
  const { email, driverEmail } = await api.createCarrier();
  await app.signIn(driverEmail);
  await app.openScreen('CloseAccount');

  await app.pressButton('Delete my account');
  await confirmDialog(page, 'Delete');

  await expect(app.getField('Email')).toBeVisible();
  expect((await (await api.signIn(email)).get('/team')).members).toHaveLength(1);
});
