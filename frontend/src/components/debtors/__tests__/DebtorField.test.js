import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDebtor, listRecentDebtors, searchDebtors } from '../../../services/debtorService';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ApiError } from '../../../utils/errors';
import { DebtorField } from '../DebtorField';

jest.mock('../../../services/debtorService');

const LARKHOLLOW = {
  id: 'debtor-1',
  name: 'Larkhollow Logistics',
  mcNumber: '9041872',
  creditGrade: 'B',
  avgDaysToPay: 32,
  approved: true,
};
const COPPERWICK = { ...LARKHOLLOW, id: 'debtor-2', name: 'Copperwick Freight', mcNumber: '9038514' };

const typeSearch = (text) => fireEvent.changeText(screen.getByLabelText('Broker name or MC number'), text);

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openPicker(props) {
  const onChange = jest.fn();
  renderWithProviders(<DebtorField value={null} onChange={onChange} {...props} />);
  await pressButton(/Choose a broker/);
  return onChange;
}

beforeEach(() => {
  listRecentDebtors.mockResolvedValue([LARKHOLLOW, COPPERWICK]);
  searchDebtors.mockReset().mockResolvedValue([]);
});

it('searches for the name read from the rate confirmation', async () => {
  searchDebtors.mockResolvedValue([COPPERWICK]);
  const onChange = await openPicker({ suggestedName: 'Copperwick Frt' });

  await pressButton(/Copperwick Freight/);

  expect(searchDebtors).toHaveBeenCalledWith('Copperwick Frt');
  expect(onChange).toHaveBeenCalledWith(COPPERWICK);
});

it('searches the recent brokers while offline', async () => {
  await openPicker();
  await screen.findByText('Larkhollow Logistics');
  act(() => onlineManager.setOnline(false));

  typeSearch('MC-9038514');

  expect(screen.getByText('Copperwick Freight')).toBeOnTheScreen();
  expect(screen.queryByText('Larkhollow Logistics')).toBeNull();
});

it('starts a new broker from the MC number that was searched', async () => {
  await openPicker({ suggestedName: 'mc# 001234' });

  await pressButton('Add a new broker');

  expect(screen.getByLabelText('MC number')).toHaveDisplayValue('1234');
});

it('offers the broker that already has the number', async () => {
  createDebtor.mockRejectedValue(new ApiError({ status: 409, code: 'debtor_exists', details: { debtor: LARKHOLLOW } }));
  const onChange = await openPicker({ suggestedName: 'Lark' });
  await pressButton('Add a new broker');

  await pressButton('Add broker');
  await pressButton('Use this broker');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(LARKHOLLOW));
});
