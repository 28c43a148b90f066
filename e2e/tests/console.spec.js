import { expect, test } from '../support/fixtures';

async function openSubmittedInvoice(api, staff) {
  const { email, carrierId } = await api.createCarrier();
  const invoice = await api.post('/dev/fixtures/invoice', { carrierId, status: 'submitted' });
  const owner = await api.signIn(email);
  await staff.signIn();
  await staff.page.goto(`/staff/invoices/${invoice.id}`);
  return () => owner.get(`/invoices/${invoice.id}`);
}

test('the review page shows the pages of the documents', async ({ api, staff }) => {
  await openSubmittedInvoice(api, staff);

  const image = staff.page.getByRole('img', { name: 'Rate confirmation, page 1' });

  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(1000);
});

test('staff approve an invoice', async ({ api, staff }) => {
  const getInvoice = await openSubmittedInvoice(api, staff);

  await staff.pressButton('Approve and go to next');

  await expect(staff.page.getByRole('status')).toContainText('is approved');
  expect(await getInvoice()).toMatchObject({ status: 'approved' });
});

test('a refused rejection reopens its dialog with the chosen reason', async ({ api, staff }) => {
  const getInvoice = await openSubmittedInvoice(api, staff);
  await staff.pressButton('Reject');
  await staff.page.getByLabel('Reason').selectOption('other');
  await staff.pressButton('Reject and go to next');

  await expect(staff.page.getByRole('dialog')).toContainText('Fill this in.');
  await staff.page.getByLabel('Note to the owner').fill('The lumper receipt is missing.');
  await staff.pressButton('Reject and go to next');

  await expect(staff.page.getByRole('status')).toContainText('is rejected');
  expect(await getInvoice()).toMatchObject({ status: 'rejected', rejectReason: 'other' });
});

test('staff verify a new carrier', async ({ api, staff }) => {
  const { email, carrierId } = await api.createCarrier({ status: 'pending' });
  await staff.signIn();
  await staff.page.goto(`/staff/carriers/${carrierId}`);

  await staff.pressButton('Verify carrier');
  await staff.pressButton('Open factoring');

  await expect(staff.page.getByRole('status')).toContainText('The carrier is verified');
  expect(await (await api.signIn(email)).get('/me')).toMatchObject({ carrier: { status: 'verified' } });
});

test('signing out closes the console', async ({ staff }) => {
  await staff.signIn();

  await staff.pressButton('Sign out');
  await staff.page.waitForURL('/staff/sign-in');
  await staff.page.goto('/staff/carriers');

  await expect(staff.page).toHaveURL('/staff/sign-in');
});
