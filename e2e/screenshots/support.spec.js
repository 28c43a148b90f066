import { getDemoEmail, test } from '../support/fixtures';
import { attachScan, sendMessage } from '../support/chat';
import { captureLoadingAndError, LARGEST_CENTS, LONGEST_NAME } from '../support/responses';

test('thread', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('owner'));
  await app.openScreen('Support');
  await app.getText('Here’s a better scan.').waitFor();
  await capture('support-thread');
});

test('writing', async ({ app, api, capture, page }) => {
  const { email, carrierId } = await api.createCarrier();
  const invoice = await api.post('/dev/fixtures/invoice', {
    carrierId,
    status: 'rejected',
    amountCents: LARGEST_CENTS,
  });
  const owner = await app.signIn(email);
  await app.openScreen('Support');
  await app.getText('How can we help?').waitFor();
  await capture('support-empty');

  const debtor = await owner.post('/debtors', { name: LONGEST_NAME });
  await owner.post(`/debtors/${debtor.id}/check`);
  await app.openScreen('Support', { invoiceId: invoice.id });
  await app.getText('Credit review requested').waitFor();
  await app.getText(`About ${invoice.number}`).waitFor();
  await capture('support-about-invoice');

  await app.failRequests('/support/messages');
  await sendMessage(app, 'Why was this one rejected?');
  await app.getText(/Not sent/).waitFor();
  await capture('support-failed');

  await app.setOffline(true);
  await attachScan(app, page);
  await app.getText('Waiting for signal').waitFor();
  await capture('support-attachment');

  await sendMessage(app, 'Here is the signed page.');
  await capture('support-offline');
});

test('support loading and error', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('newOwner'));
  await captureLoadingAndError({ app, capture }, 'support', '/support/messages*', () => app.openScreen('Support'));
});
