import { test } from '../support/fixtures';
import { createCarrierWithCard } from '../support/fuelCards';

const STATEMENT = [
  'Card #,Tran Date,Invoice,Unit,Driver Name,Location Name,City,State/ Prov,Item,Unit Price,Qty,Amt',
  '*7302,2026-01-05,48213,101,Robin Calloway,Prairie Lantern,Grand Island,NE,ULSD,3.499,97.9,342.54',
  '*0099,2026-01-07,77120,12,Ana Ruiz,Wagonmark Plaza,Salina,KS,ULSD,3.519,60.0,211.14',
].join('\n');

test('requests and accounts', async ({ api, staff }) => {
  const { email } = await api.createCarrier({ legalName: 'Sandhill Express LLC' });
  const owner = await api.signIn(email);
  await owner.post('/fuel/cards', {
    assignment: { truckUnit: '7' },
    dailyLimitCents: 90_000,
    allowedProducts: ['diesel'],
  });
  await staff.signIn();

  await staff.page.goto('/staff/cards');
  await staff.capture('cards-requests');
  await staff.page.getByRole('link', { name: 'Sandhill Express LLC' }).first().click();
  await staff.pressButton('Issue');
  await staff.capture('cards-issue');
  await staff.page.goto('/staff/cards/issued?q=7302&limit=100');
  await staff.capture('cards-issued');
  await staff.page.getByRole('link', { name: 'Bramlett Ridge Hauling' }).click();
  await staff.capture('cards-account', { fullPage: true });
});

test('account with no data', async ({ api, staff }) => {
  const { carrierId } = await api.createCarrier();
  await staff.signIn();

  await staff.page.goto(`/staff/cards/carriers/${carrierId}`);
  await staff.capture('cards-account-empty');
});

test('unmatched purchases', async ({ api, staff }) => {
  await createCarrierWithCard(api);
  await staff.signIn();
  await staff.page.goto('/staff/imports');
  await staff.pressButton(/^Import Card/);
  const file = { name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from(STATEMENT) };
  await staff.page.getByRole('dialog').getByLabel('File', { exact: true }).setInputFiles(file);
  await staff.pressButton('Import file');
  await staff.page.getByRole('heading', { name: 'Skipped rows' }).waitFor();

  await staff.page.goto('/staff/cards/unmatched');
  await staff.capture('cards-unmatched');
});
