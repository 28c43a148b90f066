import { expect, test } from '../support/fixtures';
import { attachScan, sendMessage } from '../support/chat';

async function openSupport(app, api) {
  const carrier = await api.createCarrier();
  const owner = await app.signIn(carrier.email);
  await app.openScreen('Support');
  return { ...carrier, owner, listMessages: async () => (await owner.get('/support/messages')).items };
}

test('a reply from the console reaches the open chat', async ({ app, api, staff }) => {
  const { carrierId, owner, listMessages } = await openSupport(app, api);
  await sendMessage(app, 'When do I get paid?');
  await expect.poll(listMessages).toHaveLength(1);
  await staff.signIn();
  await staff.page.goto(`/staff/carriers/${carrierId}`);
  await staff.page.getByRole('link', { name: 'Messages' }).click();

  await staff.page.getByRole('textbox', { name: 'Reply' }).fill('Today, by 5 pm.');
  await staff.pressButton('Send reply');

  await expect(app.getText('Today, by 5 pm.')).toBeVisible();
  await expect.poll(() => owner.get('/support')).toMatchObject({ unreadCount: 0 });
});

test('a message written offline survives a restart and goes out with signal', async ({ app, api }) => {
  const { listMessages } = await openSupport(app, api);
  await app.getText('How can we help?').waitFor();
  await app.setOffline(true);
  await sendMessage(app, 'No signal out here');
  await expect(app.getText('Waiting for signal')).toBeVisible();

  await app.restart();
  await app.setOffline(false);

  await expect.poll(listMessages).toMatchObject([{ body: 'No signal out here' }]);
});

test('a failed message is sent by Retry', async ({ app, api }) => {
  const { listMessages } = await openSupport(app, api);
  await app.getText('How can we help?').waitFor();
  await app.failRequests('/support/messages');
  await sendMessage(app, 'Is my card active?');
  await expect(app.getText(/Not sent/)).toBeVisible();
  await app.restoreRequests();

  await app.pressButton('Retry');

  await expect.poll(listMessages).toMatchObject([{ body: 'Is my card active?' }]);
});

test('a message from an invoice carries that invoice', async ({ app, api }) => {
  const { carrierId, listMessages } = await openSupport(app, api);
  const invoice = await api.post('/dev/fixtures/invoice', { carrierId, status: 'rejected' });
  await app.openScreen('Support', { invoiceId: invoice.id });
  await app.getText(`About ${invoice.number}`).waitFor();

  await sendMessage(app, 'Why was this rejected?');

  await expect.poll(listMessages).toMatchObject([{ invoice: { id: invoice.id } }]);
});

test('a scan is uploaded and then sent as an attachment', async ({ app, api, page }) => {
  const { listMessages } = await openSupport(app, api);
  await attachScan(app, page);

  await app.pressButton('Send');

  await expect.poll(listMessages).toMatchObject([{ attachment: { uploadState: 'done' } }]);
});
