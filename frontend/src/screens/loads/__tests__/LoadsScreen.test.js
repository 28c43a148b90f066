import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { listLoads, requestBrokerCall, setLoadSaved } from '../../../services/loadService';
import { getTruck } from '../../../services/truckService';
import { useLoadSearchStore } from '../../../stores/loadSearchStore';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ApiError } from '../../../utils/errors';
import { LoadsScreen } from '../LoadsScreen';

jest.mock('../../../services/loadService');
jest.mock('../../../services/truckService');

const POSITION = { lat: 41.25, lng: -95.94 };
const LOAD = {
  id: 'load-1',
  origin: 'Omaha, NE',
  destination: 'Denver, CO',
  miles: 520,
  rateCents: 140000,
  ratePerMileCents: 269,
  equipment: 'dry_van',
  pickupDate: '2027-01-29',
  brokerName: 'Copperwick Freight',
  brokerGrade: 'A',
  isFactorable: true,
  saved: false,
  estimate: {
    emptyMiles: 20,
    totalMiles: 540,
    fuelCents: 28736,
    feeCents: 4200,
    otherCostCents: 54000,
    profitCents: 53064,
  },
};

async function renderLoads() {
  const location = {
    getPermission: async () => 'granted',
    getPosition: async () => POSITION,
    watchPosition: async () => () => {},
    subscribeToSettings: () => () => {},
  };
  const result = renderWithProviders(LoadsScreen, { adapters: { location } });
  await screen.findByRole('button', { name: 'Change your costs' });
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  useLoadSearchStore.setState(useLoadSearchStore.getInitialState());
  listLoads.mockResolvedValue({ items: [LOAD], nextCursor: null });
  getTruck.mockResolvedValue({ tankGallons: 150, milesPerGallon: 6.5, reserveGallons: 25, otherCostPerMileCents: 100 });
});

it('requests the list once, from the position of the phone', async () => {
  await renderLoads();

  expect(listLoads.mock.calls).toEqual([[expect.objectContaining({ ...POSITION, radiusMiles: 250 })]]);
});

it('shows the cost per mile with fuel included', async () => {
  await renderLoads();

  expect(screen.getByText(/your cost \$1\.53\/mi/)).toBeOnTheScreen();
});

it('lists saved loads without the other filters', async () => {
  await renderLoads();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Saved' }));

  await waitFor(() => expect(listLoads).toHaveBeenLastCalledWith({ ...POSITION, savedOnly: true, cursor: null }));
});

it('undoes the bookmark when saving fails', async () => {
  let rejectSave;
  setLoadSaved.mockReturnValue(new Promise((_, reject) => (rejectSave = reject)));
  await renderLoads();
  fireEvent.press(screen.getByRole('button', { name: /^Save the load/ }));
  await screen.findByRole('button', { name: /^Remove the load/ });

  rejectSave(new ApiError({ code: 'offline' }));

  expect(await screen.findByRole('button', { name: /^Save the load/ })).toBeOnTheScreen();
});

it('does not dial when the relay request fails', async () => {
  requestBrokerCall.mockRejectedValue(new ApiError({ code: 'load_not_found', status: 404 }));
  const { adapters } = await renderLoads();

  fireEvent.press(screen.getByRole('button', { name: 'Call Copperwick Freight' }));

  await waitFor(() => expect(toast.error).toHaveBeenCalledWith('That load is no longer on offer.', expect.anything()));
  expect(adapters.linking.dialNumber).not.toHaveBeenCalled();
});

it('offers to remove the default radius when it is the only filter and no load matches', async () => {
  const { queryClient } = await renderLoads();
  listLoads.mockResolvedValueOnce({ items: [], nextCursor: null });
  await act(() => queryClient.invalidateQueries({ queryKey: ['loads'] }));
  await screen.findByText('No loads within 250 mi');

  fireEvent.press(screen.getByRole('button', { name: 'Search any distance' }));

  await screen.findByRole('button', { name: 'Change your costs' });
  expect(useLoadSearchStore.getState().filters.radiusMiles).toBeNull();
});
