import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { requestCode } from '../../../services/authService';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ApiError } from '../../../utils/errors';
import { SignInScreen } from '../SignInScreen';

jest.mock('../../../services/authService');

function submitEmail(email) {
  const view = renderWithProviders(SignInScreen, { account: null });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  return view;
}

it('opens code entry with the trimmed, lower-case address', async () => {
  requestCode.mockResolvedValue();

  const { getCurrentRoute } = submitEmail(' Robin@Carrier.example ');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'CodeEntry', params: { email: 'robin@carrier.example' } }),
  );
});

it('shows an invalid address at the field and sends nothing', async () => {
  submitEmail('robin@carrier');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(requestCode).not.toHaveBeenCalled();
});

it('keeps the address when the server refuses', async () => {
  requestCode.mockRejectedValue(new ApiError({ status: 429, code: 'too_many_codes' }));

  submitEmail('robin@carrier.example');

  expect(await screen.findByText(/sent several codes already/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('robin@carrier.example');
});
