import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { ErrorBoundary } from '../ErrorBoundary';
import { Text } from '../ui';

it('shows a notice after a crash, and mounts the app again once it is reset', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isCacheCorrupt = true;
  function Content() {
    if (isCacheCorrupt) throw new Error('corrupt cache');
    return <Text>Funding</Text>;
  }
  renderWithProviders(
    <ErrorBoundary onReset={() => (isCacheCorrupt = false)}>
      <Content />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(await screen.findByText('Funding')).toBeOnTheScreen();
});
