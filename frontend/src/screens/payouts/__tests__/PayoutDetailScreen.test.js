import { fireEvent, screen } from '@testing-library/react-native';

import { getStatement } from '../../../services/payoutService';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { PayoutDetailScreen } from '../PayoutDetailScreen';

jest.mock('../../../services/payoutService');

const PENDING_STATEMENT = {
  id: 'payout-1',
  invoiceId: 'invoice-1',
  invoiceNumber: 'INV-1048',
  loadRef: 'LH-58213',
  debtorName: 'Larkhollow Logistics',
  kind: 'advance',
  status: 'pending',
  amountCents: 130_500,
  paymentDate: '2027-01-28',
  accountLast4: '4417',
  reserveRateBps: 300,
  feeRateBps: 300,
  lines: [
    { kind: 'invoice_amount', amountCents: 150_000 },
    { kind: 'reserve_held', amountCents: -4500 },
    { kind: 'charge', amountCents: -15_000, charge: { reason: 'short_pay', invoiceNumber: 'INV-1040' } },
  ],
};
const FAILED_FIELDS = { status: 'failed', failedAt: '2027-01-28T16:00:00Z', returnCode: 'R02' };

function renderStatement(fields) {
  getStatement.mockResolvedValue({ ...PENDING_STATEMENT, ...fields });
  return renderWithProviders(PayoutDetailScreen, { params: { payoutId: 'payout-1' } });
}

it('names the invoice that caused a charge', async () => {
  renderStatement();

  expect(await screen.findByText('Broker paid short: INV-1040')).toBeOnTheScreen();
  expect(screen.getByText('−$150.00')).toBeOnTheScreen();
});

it.each([
  ['2027-01-28', 'Arrives today in account ••4417'],
  ['2027-01-29', 'Arrives Fri, Jan 29 in account ••4417'],
  ['2027-01-27', 'Was due Wed, Jan 27. It’s headed to account ••4417.'],
])('says when a payout due on %s arrives', async (paymentDate, expected) => {
  renderStatement({ paymentDate });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('gives a general reason for a return code that has no words of its own', async () => {
  renderStatement({ ...FAILED_FIELDS, returnCode: 'R83', isAwaitingReplacement: true });

  expect(await screen.findByText(/Your bank didn’t accept the deposit\./)).toBeOnTheScreen();
});

it('opens the replacement of a returned payout', async () => {
  const { getCurrentRoute } = renderStatement({ ...FAILED_FIELDS, replacementPayoutId: 'payout-2' });

  fireEvent.press(await screen.findByRole('button', { name: 'See the new payout' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'PayoutDetail', params: { payoutId: 'payout-2' } });
});

it('promises no resend of a payout returned as a duplicate', async () => {
  renderStatement({ ...FAILED_FIELDS, returnCode: 'R24', isAwaitingReplacement: true });

  expect(await screen.findByText(/checking whether another copy reached you/)).toBeOnTheScreen();
  expect(screen.queryByText(/still yours|send the full amount/)).toBeNull();
});

it('explains the return code of a duplicate that the carrier kept', async () => {
  renderStatement({ status: 'paid', paidAt: '2027-01-27T16:00:00Z', returnCode: 'R24' });

  expect(await screen.findByText(/you kept this one/)).toBeOnTheScreen();
});

it('does not say that a late wire is on its way before staff confirm it', async () => {
  renderStatement({ status: 'in_transit', method: 'wire', paymentDate: '2027-01-27' });

  expect(await screen.findByText('Was due Wed, Jan 27. We’re confirming that it left our bank.')).toBeOnTheScreen();
});

it('names a recovered shortfall as a late payment', async () => {
  const lines = [{ kind: 'late_payment', amountCents: 130_500 }];
  renderStatement({ kind: 'reserve_release', isCredit: true, isRecovery: true, lines });

  expect(await screen.findByText('Paid late by the broker')).toBeOnTheScreen();
  expect(screen.getByText('Broker’s late payment')).toBeOnTheScreen();
});
