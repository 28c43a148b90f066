import { expect, test } from '../support/fixtures';

const SEARCH_LABEL = 'Broker name or MC number';

async function runCheck(app, debtor) {
  await app.getField(SEARCH_LABEL).fill(`MC-${debtor.mcNumber}`);
  await app.pressButton(new RegExp(`^${debtor.name}.*Check$`));
}

test.beforeEach(async ({ app, api }) => {
  await app.signIn((await api.createCarrier()).email);
  await app.openScreen('CreditCheck');
});

test('acceptance 10: a check by MC number shows grade B and days to pay, and is saved to history', async ({
  app,
  api,
  page,
}) => {
  const debtor = await api.post('/dev/fixtures/debtor', { name: 'Harrowgate Freight', grade: 'B', daysToPay: 34 });

  await runCheck(app, debtor);

  await expect(page.getByRole('img', { name: 'Credit grade B, Good' })).toBeVisible();
  await expect(app.getText('34 days', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Harrowgate Freight Today · 34 days to pay/ })).toBeVisible();
});

test('a new broker has no grade, and support is asked to review it', async ({ app }) => {
  await app.getField(SEARCH_LABEL).fill('Yarrowmead Haulage');
  await app.pressButton('Add a new broker');
  await app.pressButton('Add and check');

  await expect(app.getText('Not enough data; support will review').first()).toBeVisible();
  await app.pressButton('Open support chat');
  await expect(app.getText('Yarrowmead Haulage')).toHaveCount(1);
});

test('a check that the credit source failed succeeds on Retry', async ({ app, api }) => {
  const debtor = await api.post('/dev/fixtures/debtor', {});
  await api.put('/dev/credit-source', { mode: 'down', debtorId: debtor.id });
  await runCheck(app, debtor);
  await expect(app.getText('Credit data isn’t answering')).toBeVisible();

  await api.put('/dev/credit-source', { mode: 'available', debtorId: debtor.id });
  await app.pressButton('Retry');

  await expect(app.getText('Approved for factoring')).toBeVisible();
});
