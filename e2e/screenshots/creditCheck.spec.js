import { expect, test } from '../support/fixtures';

const SEARCH_LABEL = 'Broker name or MC number';

async function runCheck(app, searchText, name) {
  await app.getField(SEARCH_LABEL).fill(searchText);
  await app.pressButton(new RegExp(`^${name}.*Check$`));
}

test.beforeEach(async ({ app, api }) => {
  await app.signIn((await api.createCarrier()).email);
  await app.openScreen('CreditCheck');
});

test('credit check results', async ({ app, capture }) => {
  await expect(app.getText('Check before you book')).toBeVisible();
  await capture('credit-check-empty');

  await runCheck(app, 'Fennick', 'Fennick');
  await expect(app.getText('Open support chat')).toBeVisible();
  await capture('credit-check-unknown');

  await runCheck(app, 'Drayvale', 'Drayvale');
  await expect(app.getText('68 days', { exact: true })).toBeVisible();
  await capture('credit-check-not-approved');

  await runCheck(app, 'MC 9061550', 'Pellridge');
  await expect(app.getText('36 days', { exact: true })).toBeVisible();
  await capture('credit-check-long-name');

  await runCheck(app, 'MC 9041872', 'Larkhollow');
  await expect(app.getText('Approved for factoring', { exact: true })).toBeVisible();
  await capture('credit-check-approved');

  await app.pressButton('Clear');
  await app.setOffline(true);
  await capture('credit-check-offline');
});

test('credit check search', async ({ app, capture }) => {
  await app.getField(SEARCH_LABEL).fill('lark');
  await expect(app.getText('Larkspan Brokerage')).toBeVisible();
  await capture('credit-check-search');

  await app.getField(SEARCH_LABEL).fill('MC 5550123');
  await expect(app.getText('No broker matches that')).toBeVisible();
  await capture('credit-check-no-match');

  await app.pressButton('Add a new broker');
  await app.pressButton('Add and check');
  await expect(app.getText('Fill this in.')).toBeVisible();
  await capture('credit-check-add-broker');
});

test('credit source down', async ({ app, api, capture }) => {
  const debtor = await api.post('/dev/fixtures/debtor', {});
  await api.put('/dev/credit-source', { mode: 'slow', debtorId: debtor.id });
  await runCheck(app, debtor.mcNumber, debtor.name);
  await expect(app.getText('Credit data isn’t answering')).toBeVisible();
  await capture('credit-check-unavailable');
});
