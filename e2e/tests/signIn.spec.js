import { expect, test } from '../support/fixtures';

async function requestCode(app, email) {
  await app.open();
  await app.getField('Email').fill(email);
  await app.pressButton('Email me a code');
  await expect(app.getField('6-digit code')).toBeVisible();
}

const getWrongCode = (code, offset) => String((Number(code) + offset) % 1_000_000).padStart(6, '0');

test('the e-mailed code signs in, and the session survives a restart', async ({ app, api, page }) => {
  const { email } = await api.createCarrier();
  await requestCode(app, ` ${email.toUpperCase()} `);

  await app.getField('6-digit code').fill(await api.readCode(email));
  await expect(page.getByRole('tab', { name: 'Funding' })).toBeVisible();
  await app.restart();

  await expect(page.getByRole('tab', { name: 'Funding' })).toBeVisible();
});

test('repeated wrong codes show the 400 message, then the 429 message', async ({ app, api, page }) => {
  const { email } = await api.createCarrier();
  await requestCode(app, email);
  const code = await api.readCode(email);

  async function enterWrongCode(offset) {
    const response = page.waitForResponse('**/auth/verify');
    await app.getField('6-digit code').fill(getWrongCode(code, offset));
    await response;
    await expect(page.getByRole('alert')).toBeVisible();
  }

  await enterWrongCode(1);
  await expect(app.getText('That code isn’t right')).toBeVisible();
  for (const offset of [2, 3, 4, 5, 6]) await enterWrongCode(offset);

  await expect(app.getText('Too many wrong codes')).toBeVisible();
});

test('a session that the server ends returns to Sign in and leaves no cached data', async ({ app, api, page }) => {
  const { email } = await api.createCarrier();
  const getCacheKeys = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('query-cache')));
  await app.signIn(email);
  await expect.poll(getCacheKeys).toHaveLength(1);
  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem('preview.secure.session')));

  await api.send('POST', '/auth/sign-out', { headers: { Authorization: `Bearer ${token}` } });

  await expect(app.getText('You were signed out')).toBeVisible();
  await expect.poll(getCacheKeys).toEqual([]);
});

test('a sign-out without signal ends the session on the server after a restart with signal', async ({
  app,
  api,
  page,
}) => {
  await app.signIn((await api.createCarrier()).email);
  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem('preview.secure.session')));
  const getAccountStatus = async () =>
    (await page.request.get(`${api.serverUrl}/me`, { headers: { Authorization: `Bearer ${token}` } })).status();
  await app.setOffline(true);
  await app.openScreen('More');
  await app.pressButton('Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getField('Email')).toBeVisible();
  await app.restart();
  expect(await getAccountStatus()).toBe(200);

  await app.setOffline(false);

  await expect.poll(getAccountStatus).toBe(401);
  await expect(app.getField('Email')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(token);
});

test('the dev panel signs a test login in with one tap', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Dev panel');

  await app.pressButton(/^Verified owner with no data/);

  await expect(page.getByRole('tab', { name: 'Funding' })).toBeVisible();
});

test("the dev panel's mailbox shows the code that the app is waiting for", async ({ app, api, page }) => {
  const { email } = await api.createCarrier();
  await page.setViewportSize({ width: 1280, height: 900 });

  await requestCode(app, email);

  await expect(page.getByRole('region', { name: 'Mailbox' })).toContainText(await api.readCode(email));
});
