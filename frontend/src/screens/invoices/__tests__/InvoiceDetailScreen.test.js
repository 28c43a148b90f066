import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getInvoice, reopenInvoice, withdrawInvoice } from '../../../services/invoiceService';
import { getOpenBalances } from '../../../services/payoutService';
import { createAccount } from '../../../testing/createAccount';
import { createInvoice } from '../../../testing/createInvoice';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { InvoiceDetailScreen } from '../InvoiceDetailScreen';

jest.mock('../../../services/invoiceService');
jest.mock('../../../services/payoutService');

async function renderInvoice(overrides, { account, params } = {}) {
  getInvoice.mockResolvedValue(createInvoice(overrides));
  const view = renderWithProviders(InvoiceDetailScreen, { account, params: { invoiceId: 'invoice-1', ...params } });
  await screen.findByText('Invoice 1048');
  return view;
}

// Does not return the handler's promise, which stays pending while a confirmation is open.
async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('hides Withdraw when status is in_review', async () => {
  await renderInvoice({ status: 'in_review' });

  expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
});

it('does not withdraw when the confirmation is declined', async () => {
  await renderInvoice();

  await pressButton('Withdraw');
  await pressButton('Keep it submitted');

  expect(withdrawInvoice).not.toHaveBeenCalled();
});

it('confirms a withdrawal with haptic feedback', async () => {
  withdrawInvoice.mockResolvedValue(createInvoice({ status: 'withdrawn' }));
  const { adapters } = await renderInvoice();

  await pressButton('Withdraw');
  await pressButton('Withdraw invoice');

  await waitFor(() => expect(adapters.haptics.notifySuccess).toHaveBeenCalled());
});

it('opens the form after reopening a rejected invoice', async () => {
  reopenInvoice.mockResolvedValue(createInvoice({ status: 'draft' }));
  const { getCurrentRoute } = await renderInvoice({ status: 'rejected', rejectReason: 'amount_mismatch' });

  await pressButton('Fix and resubmit');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'InvoiceForm', params: { invoiceId: 'invoice-1' } }),
  );
});

it('shows the payment date of an invoice approved after the cut-off', async () => {
  const advance = {
    id: 'payout-1',
    kind: 'advance',
    status: 'pending',
    amountCents: 194_000,
    paymentDate: '2027-01-29',
    accountLast4: '4417',
  };
  await renderInvoice({ status: 'approved', payouts: [advance] });

  expect(screen.getByText('Pays Fri, Jan 29 to account ••4417')).toBeOnTheScreen();
});

it('shows the last day to submit a draft', async () => {
  await renderInvoice({ status: 'draft', isReadyToSubmit: true });

  expect(screen.getByText('You can submit it for $1,940.00 until Apr 28.')).toBeOnTheScreen();
});

it('offers no factoring for a draft that is marked paid', async () => {
  await renderInvoice({ status: 'draft', billingState: 'paid', hasPacket: true, blockers: [{ code: 'marked_paid' }] });

  expect(screen.queryByRole('button', { name: /Get paid|Edit|Finish/ })).toBeNull();
});

it('promises no payment date while the bank account is unverified', async () => {
  await renderInvoice({}, { account: createAccount({ company: { bankAccount: { status: 'unverified' } } }) });

  expect(screen.getByText('Pays once it’s approved and your bank account is verified')).toBeOnTheScreen();
});

it.each([
  ['factoring blockers', {}, {}, 'Before you can submit'],
  ['self-billing steps when isSelfBilling is set', {}, { isSelfBilling: true }, 'Bill it yourself'],
  ['self-billing steps once it is sent', { billingState: 'sent' }, {}, 'Bill it yourself'],
])('starts a draft with the %s', async (_, overrides, params, expectedHeading) => {
  const blockers = [{ code: 'debtor_not_approved' }];
  await renderInvoice({ status: 'draft', hasPacket: true, blockers, ...overrides }, { params });

  expect(screen.getAllByText(/Before you can submit|Bill it yourself/)[0]).toHaveTextContent(expectedHeading);
});

it('links a self-billed draft to the company screen when addressLine is null', async () => {
  const account = createAccount({ company: { addressLine: null } });
  const { getCurrentRoute } = await renderInvoice({ status: 'draft', hasPacket: true }, { account });

  await pressButton(/^Add your address/);

  expect(getCurrentRoute().name).toBe('Company');
});

it.each([
  ['invoice-1', /left \$150\.00 unpaid\. \$90\.00 comes off your next advance/],
  ['invoice-2', /left \$150\.00 unpaid\. You owe nothing more/],
])('states the outcome of a shortfall when the open charge is for %s', async (invoiceId, expectedText) => {
  getOpenBalances.mockResolvedValue({ charges: [{ invoiceId, outstandingCents: 9_000 }] });

  await renderInvoice({ status: 'paid_by_debtor', shortfallCents: 15_000 });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
