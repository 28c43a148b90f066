import { getDemoEmail, test } from '../support/fixtures';
import { isolatedTest } from '../support/isolatedServer';
import { suspendCarrier } from '../support/payouts';

const CREDIT_FILE = [
  'Name,MC,Grade,Days to pay,Approved',
  'Osprey Lane Produce,9700101,A,21,yes',
  'Heron Bay Foods,9700102,B,about a month,yes',
  'Kestrel Ridge Transport Brokers,MC-97x,C,47,no',
].join('\n');

async function capturePages(staff, pathsByName) {
  for (const [name, path] of Object.entries(pathsByName)) {
    await staff.page.goto(`/staff/${path}`);
    await staff.capture(name);
  }
}

test('sign-in', async ({ staff }) => {
  await staff.signIn((index) => staff.capture(`sign-in-step-${index + 1}`));
});

test('lists', async ({ staff }) => {
  await staff.signIn();
  await capturePages(staff, {
    'review-queue': 'review',
    'support-waiting': 'support',
    'support-requests': 'support?tab=requests',
    'support-no-match': 'support?q=0',
    'carriers-needing-action': 'carriers',
    'carriers-all': 'carriers?tab=all',
    'carriers-no-match': 'carriers?q=zzzz',
    'debtors-all': 'debtors?tab=all',
    'debtors-no-match': 'debtors?q=zzzz',
    'audit-log': 'audit?everyone=true',
    'staff-users': 'users',
    'error-not-found': 'nowhere',
  });
});

isolatedTest('empty lists', async ({ staff }) => {
  await staff.signIn();
  await capturePages(staff, {
    'review-queue-empty': 'review',
    'support-empty': 'support',
    'carriers-empty': 'carriers?tab=all',
    'debtors-to-review-empty': 'debtors',
    'debtors-empty': 'debtors?tab=all',
    'cards-requests-empty': 'cards',
    'cards-issued-empty': 'cards/issued',
    'cards-unmatched-empty': 'cards/unmatched',
    'imports-empty': 'imports',
    'failed-jobs-empty': 'jobs',
    'audit-log-empty': `audit?subject=${crypto.randomUUID()}`,
  });
});

test('invoice', async ({ api, staff }) => {
  const [carrier, otherCarrier] = [await api.createCarrier(), await api.createCarrier()];
  const debtor = await api.post('/dev/fixtures/debtor', {});
  const createInvoice = ({ carrierId }, fixture) =>
    api.post('/dev/fixtures/invoice', { carrierId, debtorId: debtor.id, status: 'submitted', ...fixture });
  const invoice = await createInvoice(carrier, { loadRef: 'LD-48213' });
  const funded = await createInvoice(carrier, { status: 'funded' });
  await staff.signIn();
  await capturePages(staff, {
    'invoice-funded': `invoices/${funded.id}`,
    'invoice-submitted': `invoices/${invoice.id}`,
  });

  await staff.pressButton('Reject');
  await staff.page.getByLabel('Reason').selectOption('other');
  await staff.pressButton('Reject and go to next');
  await staff.capture('invoice-reject-refused');

  await createInvoice(otherCarrier, { loadRef: 'LD-48213' });
  await suspendCarrier(staff, carrier.carrierId);
  await capturePages(staff, { 'invoice-flagged': `invoices/${invoice.id}` });
});

test('carrier', async ({ api, staff }) => {
  const { carrier } = await (await api.signIn(getDemoEmail('owner'))).get('/me');
  const pending = await api.createCarrier({ status: 'pending' });
  await staff.signIn();
  await capturePages(staff, {
    'carrier-verified': `carriers/${carrier.id}`,
    'carrier-pending': `carriers/${pending.carrierId}`,
  });

  await staff.pressButton('Reveal numbers');
  await staff.pressButton('Change terms');
  await staff.capture('carrier-terms');
});

test('server error', async ({ api, staff }) => {
  const { carrierId } = await api.createCarrier();
  await api.post(`/dev/carriers/${carrierId}/corrupt-ein`);
  await staff.signIn();
  await staff.page.goto(`/staff/carriers/${carrierId}`);

  await staff.pressButton('Reveal EIN');
  await staff.page.getByText('Error 500').waitFor();
  await staff.capture('error-server');
});

test('debtor', async ({ api, staff }) => {
  const owner = await api.signIn((await api.createCarrier()).email);
  const duplicate = await owner.post('/debtors', {
    name: 'Larkhollow Logistic',
    billingEmail: 'ap@larkhollow.example',
  });
  await owner.post(`/debtors/${duplicate.id}/check`);
  await staff.signIn();
  await capturePages(staff, {
    'debtors-to-review': 'debtors',
    'debtor-unreviewed': `debtors/${duplicate.id}`,
    'debtor-merge': `debtors/${duplicate.id}/merge`,
  });

  await staff.page.getByRole('link', { name: 'Larkhollow Logistics' }).first().click();
  await staff.capture('debtor-approved');
});

test('import', async ({ staff }) => {
  await staff.signIn();
  await staff.page.goto('/staff/imports');
  await staff.pressButton('Import Credit file');
  const file = { name: 'credit-file.csv', mimeType: 'text/csv', buffer: Buffer.from(CREDIT_FILE) };
  await staff.page.getByRole('dialog').getByLabel('File', { exact: true }).setInputFiles(file);
  await staff.capture('import-upload');

  await staff.pressButton('Import file');
  await staff.page.getByRole('heading', { name: 'Skipped rows' }).waitFor();
  await staff.capture('import-report');
  await capturePages(staff, { imports: 'imports' });
});

test('conversation', async ({ staff }) => {
  await staff.signIn();
  await staff.page.goto('/staff/support?tab=all&limit=100');
  await staff.page.getByRole('link', { name: 'Dana Bramlett' }).click();
  await staff.capture('support-conversation');
});
