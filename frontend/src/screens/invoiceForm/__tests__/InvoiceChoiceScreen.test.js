import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDebtor } from '../../../services/debtorService';
import { getDocument } from '../../../services/documentService';
import { getInvoice, submitInvoice } from '../../../services/invoiceService';
import { getOpenBalances } from '../../../services/payoutService';
import { createAccount } from '../../../testing/createAccount';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { InvoiceChoiceScreen } from '../InvoiceChoiceScreen';

jest.mock('../../../services/debtorService');
jest.mock('../../../services/documentService');
jest.mock('../../../services/invoiceService');
jest.mock('../../../services/payoutService');

const debtor = { id: 'debtor-1', name: 'Larkhollow Logistics', approved: true, creditGrade: 'B', avgDaysToPay: 32 };
const documents = ['rate_confirmation', 'bol'].map((type) => ({ id: type, type, uploadState: 'done' }));
const draft = {
  id: 'invoice-1',
  status: 'draft',
  version: 4,
  debtor,
  debtorId: debtor.id,
  number: '1048',
  loadRef: 'LH-58213',
  invoiceDate: '2027-01-28',
  amountCents: 150_000,
  charges: [],
  documents,
  documentIds: documents.map(({ id }) => id),
  blockers: [],
};

async function renderChoice(balances, { invoice = draft, account } = {}) {
  getInvoice.mockResolvedValue(invoice);
  getDebtor.mockResolvedValue(debtor);
  getDocument.mockImplementation(async (id) => documents.find((document) => document.id === id));
  getOpenBalances.mockResolvedValue({ chargesCents: 0, fuelCents: 0, ...balances });
  submitInvoice.mockResolvedValue({ ...draft, status: 'submitted' });
  const view = renderWithProviders(InvoiceChoiceScreen, { account, params: { invoiceId: draft.id } });
  await screen.findByText('Get paid today');
  return view;
}

async function submit({ getCurrentRoute }) {
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
  await waitFor(() => expect(getCurrentRoute().name).toBe('InvoiceDetail'));
  return submitInvoice.mock.calls[0][1];
}

it('counts down to the cut-off', async () => {
  await renderChoice();

  expect(screen.getByText('3 h 12 min')).toBeOnTheScreen();
});

it('shows that a $1,500 invoice pays $1,305.00 after a $150 charge', async () => {
  await renderChoice({ chargesCents: 15_000 });

  expect(await screen.findByText(/\$1,305\.00 goes to your bank today/)).toBeOnTheScreen();
});

it('submits the version and rates on screen, and leaves the fuel card alone by default', async () => {
  const view = await renderChoice({ fuelCents: 40_000 });
  await screen.findByRole('switch', { checked: false });

  expect(await submit(view)).toEqual({ version: 4, advanceRateBps: 9700, feeRateBps: 300, paysFuelBalance: false });
  expect(view.adapters.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

it('pays the fuel card from the advance once that is turned on', async () => {
  const view = await renderChoice({ fuelCents: 40_000 });

  fireEvent.press(await screen.findByRole('switch'));

  expect(screen.getByText(/\$1,055\.00 goes to your bank today/)).toBeOnTheScreen();
  expect(await submit(view)).toMatchObject({ paysFuelBalance: true });
});

it('warns that the rejected document is still attached', async () => {
  await renderChoice({}, { invoice: { ...draft, rejectDocumentId: 'bol' } });

  expect(screen.getByText(/still on this invoice: Bill of lading/)).toBeOnTheScreen();
});

it('warns that payouts are held while the bank account is unverified', async () => {
  await renderChoice({}, { account: createAccount({ company: { bankAccount: { status: 'unverified' } } }) });

  expect(screen.getByText(/We hold payouts/)).toBeOnTheScreen();
});
