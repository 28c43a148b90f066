import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import { AboutScreen } from '../AboutScreen';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '1.0.0', extra: { privacyPolicyUrl: 'https://example.com/privacy' } } },
}));

it('opens the privacy policy that the build names', async () => {
  const openPage = jest.fn().mockResolvedValue();
  renderWithProviders(AboutScreen, { adapters: { webBrowser: { openPage } } });

  fireEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }));

  expect(openPage).toHaveBeenCalledWith('https://example.com/privacy');
});
