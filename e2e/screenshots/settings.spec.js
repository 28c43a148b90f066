import { expect, getDemoEmail, test } from '../support/fixtures';

const OWNER_SCREENS = [
  ['More', 'more-owner', '1 driver'],
  ['Profile', 'profile-owner', 'Sign out everywhere'],
  ['Company', 'company-verified', 'Your terms'],
  ['BankAccount', 'bank-account-verified', 'How a change works'],
  ['Notifications', 'notifications-owner', 'Email me when'],
  ['About', 'about-credits', 'Data and credits'],
  ['CloseAccount', 'close-account-owner', 'What happens'],
];

test('settings of an owner', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('owner'));
  for (const [routeName, fileName, expectedText] of OWNER_SCREENS) {
    await app.openScreen(routeName);
    await expect(app.getText(expectedText).first()).toBeVisible();
    await capture(fileName);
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
});

test('team without drivers', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('newOwner'));
  await app.openScreen('Team');
  await expect(app.getText('No drivers yet')).toBeVisible();
  await capture('team-empty');
});
