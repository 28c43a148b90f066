import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { QueryState, Screen, Text } from '..';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ApiError } from '../../../utils/errors';

const fetchName = jest.fn();
const serverError = new ApiError({ status: 500, code: 'internal_error' });

function NameScreen() {
  const query = useQuery({ queryKey: ['name'], queryFn: fetchName });

  return (
    <Screen>
      <QueryState query={query}>{(name) => <Text>{name}</Text>}</QueryState>
    </Screen>
  );
}

async function renderLoadedScreen() {
  fetchName.mockResolvedValue('Larkhollow');
  const view = renderWithProviders(NameScreen);
  await screen.findByText('Larkhollow');
  return view;
}

it('loads on Retry after a failure', async () => {
  fetchName.mockRejectedValueOnce(serverError).mockResolvedValue('Larkhollow');
  renderWithProviders(NameScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Larkhollow')).toBeOnTheScreen();
});

it('keeps cached data under a banner when a refresh fails', async () => {
  const { queryClient } = await renderLoadedScreen();
  fetchName.mockRejectedValue(serverError);

  await act(() => queryClient.refetchQueries({ queryKey: ['name'] }));

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  expect(screen.getByText('Larkhollow')).toBeOnTheScreen();
});

it('keeps cached data under the offline banner', async () => {
  await renderLoadedScreen();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Offline.')).toBeOnTheScreen();
  expect(screen.getByText('Larkhollow')).toBeOnTheScreen();
});

it('asks for a connection when offline with nothing cached', () => {
  onlineManager.setOnline(false);

  renderWithProviders(NameScreen);

  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
});
