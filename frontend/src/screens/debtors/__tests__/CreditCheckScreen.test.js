import { fireEvent, screen } from '@testing-library/react-native';

import { checkCredit, listCreditChecks } from '../../../services/debtorService';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ApiError } from '../../../utils/errors';
import { CreditCheckScreen } from '../CreditCheckScreen';

jest.mock('../../../services/debtorService');

const CHECK = {
  id: 'check-1',
  debtorId: 'debtor-1',
  debtorName: 'Larkhollow Logistics',
  grade: 'B',
  avgDaysToPay: 32,
  gradeBasis: 'credit_file',
  paidInvoiceCount: 0,
  approved: true,
  checkedAt: '2027-01-25T16:00:00Z',
  createdAt: '2027-01-25T16:00:00Z',
};

const openForDebtor = () => renderWithProviders(CreditCheckScreen, { params: { debtorId: 'debtor-1' } });

beforeEach(() => {
  checkCredit.mockReset();
  listCreditChecks.mockResolvedValue({ items: [], nextCursor: null });
});

it.each([
  ['credit_file', 0, /^Based on their credit file/],
  ['payment_history', 7, /^Based on 7 invoices paid to us/],
  ['credit_file', 7, /grade is from their credit file. Days to pay are from 7 invoices/],
])('explains the basis %s with %i paid invoices', async (gradeBasis, paidInvoiceCount, expectedText) => {
  checkCredit.mockResolvedValue({ ...CHECK, gradeBasis, paidInvoiceCount });

  openForDebtor();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says that a check needs a connection', async () => {
  checkCredit.mockRejectedValue(new ApiError({ code: 'offline' }));

  openForDebtor();

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

it('shows a past result with its age, without running a new check', async () => {
  listCreditChecks.mockResolvedValue({ items: [CHECK], nextCursor: null });
  renderWithProviders(CreditCheckScreen);

  fireEvent.press(await screen.findByText('Larkhollow Logistics'));

  expect(screen.getByText('3 days ago')).toBeOnTheScreen();
  expect(checkCredit).not.toHaveBeenCalled();
});

it('dates a past result whose grade is unknown', async () => {
  listCreditChecks.mockResolvedValue({ items: [{ ...CHECK, grade: 'unknown', approved: false }], nextCursor: null });
  renderWithProviders(CreditCheckScreen);

  fireEvent.press(await screen.findByText('Larkhollow Logistics'));

  expect(screen.getByText(/^This was the answer on Jan 25/)).toBeOnTheScreen();
});
