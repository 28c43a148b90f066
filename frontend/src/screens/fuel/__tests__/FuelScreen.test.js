import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listStations } from '../../../services/fuelStationService';
import { listRoutes } from '../../../services/geoService';
import { setTripCity, useFuelTripStore } from '../../../stores/fuelTripStore';
import { createAccount } from '../../../testing/createAccount';
import { createStation } from '../../../testing/createStation';
import { pullToRefresh } from '../../../testing/pullToRefresh';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { FuelScreen } from '../FuelScreen';

jest.mock('../../../services/fuelStationService');
jest.mock('../../../services/geoService');

const OMAHA = { lat: 41.26, lng: -95.94 };
const DENVER = { name: 'Denver', state: 'CO', lat: 39.74, lng: -104.98 };
const NOW_MS = Date.parse(createAccount().serverTime);
const HOUR_MS = 3_600_000;

const createAgedStation = (ageHours, overrides) =>
  createStation({ updatedAt: new Date(NOW_MS - ageHours * HOUR_MS).toISOString(), ...overrides });

/** The map never loads, as without tiles. */
function renderScreen(locationOverrides) {
  const location = {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'denied'),
    getPosition: jest.fn(async () => OMAHA),
    watchPosition: jest.fn(async () => () => {}),
    subscribeToSettings: jest.fn(() => () => {}),
    ...locationOverrides,
  };
  const map = { MapView: () => null, Marker: () => null, Line: () => null };
  return renderWithProviders(FuelScreen, { adapters: { location, map } });
}

beforeEach(() => {
  useFuelTripStore.setState(useFuelTripStore.getInitialState());
  listStations.mockResolvedValue([createAgedStation(1)]);
  listRoutes.mockResolvedValue([
    { distanceMiles: 540, highwayNames: ['I-80'], polyline: '' },
    { distanceMiles: 610, highwayNames: ['I-70'], polyline: '' },
  ]);
});

it('lists the stations although the map has not loaded', async () => {
  renderScreen();
  expect(await screen.findByRole('button', { name: 'Prairie Lantern' })).toHaveTextContent(/\$3\.289Save 44¢/);
});

it('shows new prices after a pull to refresh', async () => {
  renderScreen();
  await screen.findByText('Prairie Lantern');
  listStations.mockResolvedValue([createAgedStation(1, { cardDieselMills: 3199 })]);

  await pullToRefresh();

  expect(await screen.findByText('$3.199')).toBeOnTheScreen();
});

it('shows the age of a stale price in place of its saving', async () => {
  listStations.mockResolvedValue([createAgedStation(50)]);
  renderScreen();
  expect(await screen.findByText('2 days ago')).toBeOnTheScreen();
  expect(screen.queryByText('Save 44¢')).toBeNull();
});

it('offers to clear a filter that hides every station', async () => {
  renderScreen();
  await screen.findByText('Prairie Lantern');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Repair shop' }));
  expect(screen.queryByText('Prairie Lantern')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Prairie Lantern')).toBeOnTheScreen();
});

it('says on the station sheet that a location is approximate', async () => {
  listStations.mockResolvedValue([createAgedStation(1, { isLocationApproximate: true })]);
  renderScreen();
  fireEvent.press(await screen.findByText('Prairie Lantern'));
  expect(await screen.findByText(/marks the center of Grand Island/)).toBeOnTheScreen();
});

it('requests the stations of the chosen alternative', async () => {
  setTripCity('destination', DENVER);
  renderScreen();

  fireEvent.press(await screen.findByRole('radio', { name: /via I-70/ }));

  await waitFor(() =>
    expect(listStations).toHaveBeenLastCalledWith({ ...OMAHA, destination: 'Denver, CO', routeIndex: 1 }),
  );
});

it('searches again after the truck has moved more than a mile', async () => {
  const { adapters } = renderScreen();
  await screen.findByText('Prairie Lantern');
  const laterPosition = { ...OMAHA, lng: -96 };

  act(() => adapters.location.watchPosition.mock.calls[0][0](laterPosition));

  await waitFor(() => expect(listStations).toHaveBeenLastCalledWith(laterPosition));
});

it('asks for a city when the first permission prompt is refused', async () => {
  renderScreen({ getPermission: async () => 'undetermined' });
  expect(await screen.findByText('What city are you near?')).toBeOnTheScreen();
});

it('opens Settings when the system no longer prompts', async () => {
  const { adapters } = renderScreen({ getPermission: async () => 'denied' });
  fireEvent.press(await screen.findByRole('button', { name: 'Open' }));
  await waitFor(() => expect(adapters.linking.openSettings).toHaveBeenCalled());
});

it('lists stations once the permission has been granted in Settings', async () => {
  const { adapters } = renderScreen({ getPermission: jest.fn(async () => 'denied') });
  await screen.findByText('What city are you near?');

  adapters.location.getPermission.mockResolvedValue('granted');
  await act(() => adapters.location.subscribeToSettings.mock.calls[0][0]());

  expect(await screen.findByText('Prairie Lantern')).toBeOnTheScreen();
});
