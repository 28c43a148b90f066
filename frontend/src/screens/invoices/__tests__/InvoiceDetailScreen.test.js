import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getInvoice, reopenInvoice, withdrawInvoice } from '../../../services/invoiceService';
import { createInvoice } from '../../../testing/createInvoice';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { InvoiceDetailScreen } from '../InvoiceDetailScreen';

jest.mock('../../../services/invoiceService');

async function renderInvoice(overrides) {
  getInvoice.mockResolvedValue(createInvoice(overrides));
  const view = renderWithProviders(InvoiceDetailScreen, { params: { invoiceId: 'invoice-1' } });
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
