import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as fuelCardService from '../../../services/fuelCardService';
import { createAccount } from '../../../testing/createAccount';
import { createFuelCard, createFuelCardOverview } from '../../../testing/createFuelCard';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ApiError } from '../../../utils/errors';
import { FuelCardScreen } from '../FuelCardScreen';

jest.mock('../../../services/fuelCardService');

const TIMEOUT_ERROR = new ApiError({ code: 'server_unreachable' });

function serveCard(overrides, overviewOverrides) {
  fuelCardService.getOverview.mockResolvedValue(createFuelCardOverview([createFuelCard(overrides)], overviewOverrides));
}

async function renderLoadedScreen(options) {
  renderWithProviders(FuelCardScreen, options);
  await screen.findByText('No charges yet');
}

beforeEach(() => {
  serveCard();
  fuelCardService.listTransactions.mockResolvedValue({ items: [], nextCursor: null });
});

it('shows the savings with their average per gallon', async () => {
  await renderLoadedScreen();

  expect(await screen.findByText('$665.60')).toBeOnTheScreen();
  expect(screen.getByText('32¢ a gal on 2,080 gal')).toBeOnTheScreen();
});

it('stays Active until the server confirms the lock', async () => {
  let confirmLock;
  fuelCardService.setCardLocked.mockReturnValue(new Promise((resolve) => (confirmLock = resolve)));
  await renderLoadedScreen();

  fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText('Locking…')).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
  serveCard({ status: 'locked' });
  confirmLock(createFuelCard({ status: 'locked' }));
  expect(await screen.findByText('Locked')).toBeOnTheScreen();
});

it('says that the card still works when locking fails offline', async () => {
  fuelCardService.setCardLocked.mockRejectedValue(new ApiError({ code: 'offline' }));
  await renderLoadedScreen();

  fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText('Not locked. The card still works.')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('says that the lock is unconfirmed when no answer arrives', async () => {
  fuelCardService.setCardLocked.mockRejectedValue(TIMEOUT_ERROR);
  await renderLoadedScreen();

  fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText('We couldn’t confirm the lock. The card may still work.')).toBeOnTheScreen();
});

it('shows Locked with no warning when the lock applied but its answer was lost', async () => {
  fuelCardService.setCardLocked.mockImplementation(async () => {
    serveCard({ status: 'locked' });
    throw TIMEOUT_ERROR;
  });
  await renderLoadedScreen();

  fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
  expect(screen.queryByText(/couldn’t confirm/)).toBeNull();
});

it('names the credit limit when it is lower than what is left today', async () => {
  serveCard({ availableCents: 5_000 });
  await renderLoadedScreen();

  expect(await screen.findByText('left on the credit limit')).toBeOnTheScreen();
});

it('shows a driver no lock, controls or balance', async () => {
  serveCard({}, { account: null, assignees: [] });
  await renderLoadedScreen({ account: createAccount({ role: 'driver' }) });

  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Card controls' })).toBeNull();
  expect(screen.queryByText(/Balance/)).toBeNull();
});

it('shows no lock for a closed card', async () => {
  serveCard({ status: 'closed', isLost: true });
  renderWithProviders(FuelCardScreen);

  await screen.findByText(/reported lost/);
  await waitFor(() => expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull());

  expect(screen.queryByRole('switch')).toBeNull();
});
