import { expect, getDemoEmail, test } from '../support/fixtures';
import { captureLoadingAndError, LONGEST_NAME, overrideFields } from '../support/responses';

const OWNER_SCREENS = [
  ['More', 'more-owner', '1 driver', 1200],
  ['Profile', 'profile-owner', 'Sign out everywhere'],
  ['Company', 'company-verified', 'Your terms'],
  ['BankAccount', 'bank-account-verified', 'How a change works'],
  ['Notifications', 'notifications-owner', 'Email me when'],
  ['About', 'about-credits', 'Data and credits'],
  ['CloseAccount', 'close-account-owner', 'What happens'],
];

test('settings of an owner', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('owner'));
  for (const [routeName, fileName, expectedText, height] of OWNER_SCREENS) {
    await app.openScreen(routeName);
    await expect(app.getText(expectedText).first()).toBeVisible();
    await capture(fileName, { height });
  }
});

test('settings of a driver', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('driver'));
  await app.openScreen('More');
  await capture('more-driver');
  await app.pressButton(/Light or dark/);
  await capture('more-theme-sheet');
});

test('bank change', async ({ app, api, capture }) => {
  await app.signIn((await api.createCarrier()).email);
  await app.openScreen('BankAccount');
  await app.pressButton('Change bank account');
  await app.getField('6-digit code').fill('481');
  await capture('bank-account-code');
});

test('team', async ({ app, api, capture }) => {
  const ownerApi = await app.signIn((await api.createCarrier()).email);
  await ownerApi.post('/team/invitations', { email: 'kit@alderline.example', name: 'Kit Alder' });
  await app.openScreen('Team');
  await expect(app.getText('Kit Alder')).toBeVisible();
  await capture('team-invited');

  await app.pressButton(/Remove Sam/);
  await capture('team-remove-dialog');
  await app.pressButton('Cancel');
  await app.pressButton('Invite a driver');
  await capture('team-invite-sheet');

  await app.getField('Driver’s email').fill('kit@');
  await app.pressButton('Send invitation');
  await expect(app.getText('Enter an email address')).toBeVisible();
  await capture('team-invite-invalid');
});

test('team without drivers', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('newOwner'));
  await app.openScreen('Team');
  await expect(app.getText('No drivers yet')).toBeVisible();
  await capture('team-empty');
});

test('team loading and error', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('owner'));
  await captureLoadingAndError({ app, capture }, 'team', '/team', () => app.openScreen('Team'));
});

test('account of a driver', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('driver'));
  await app.openScreen('Profile');
  await capture('profile-driver');
  await app.pressButton('Delete account');
  await capture('delete-account-driver');
});

test('a pending carrier with the longest name', async ({ app, api, capture }) => {
  await app.signIn((await api.createCarrier({ status: 'pending', legalName: LONGEST_NAME })).email);
  await app.openScreen('More');
  await capture('more-pending');
  await app.openScreen('Company');
  await capture('company-pending', { height: 1200 });
});

test('a suspended carrier with a refused bank account', async ({ app, api, page, capture }) => {
  const bankAccount = { last4: '4417', accountType: 'checking', holderName: LONGEST_NAME, status: 'disabled' };
  await overrideFields(page, '/me', { bankAccount });
  await app.signIn((await api.createCarrier({ status: 'suspended' })).email);
  await app.openScreen('More');
  await capture('more-suspended');
  await app.openScreen('BankAccount');
  await capture('bank-account-refused');
});

test('no bank account', async ({ app, api, page, capture }) => {
  await overrideFields(page, '/me', { bankAccount: null });
  await app.signIn((await api.createCarrier()).email);
  await app.openScreen('BankAccount');
  await expect(app.getText('We need one to pay you')).toBeVisible();
  await capture('bank-account-missing');
});

test('failed saves, offline', async ({ app, api, page, capture }) => {
  await app.signIn((await api.createCarrier()).email);
  await app.setOffline(true);
  await app.openScreen('Notifications');
  await page.getByRole('switch').first().click();
  await expect(app.getText('This needs a connection')).toBeVisible();
  await capture('notifications-failed');

  await app.openScreen('Company');
  await app.pressButton('Edit');
  await app.pressButton('Save');
  await expect(page.getByRole('dialog')).toContainText('This needs a connection');
  await capture('company-contact-failed');
});

test('closure requested', async ({ app, api, page, capture }) => {
  await app.signIn((await api.createCarrier()).email);
  await app.openScreen('CloseAccount');
  await app.pressButton('Ask to close my account');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Ask to close' }).click();
  await app.getButton('Keep my account').waitFor();
  await capture('close-account-requested');
});
