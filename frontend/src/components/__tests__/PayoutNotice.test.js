import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { PayoutNotice } from '../PayoutNotice';

const renderNotice = (summary) =>
  renderWithProviders(<PayoutNotice summary={{ heldCents: 0, returnedCents: 0, holdReason: null, ...summary }} />);

it('shows nothing while no money is waiting', () => {
  renderNotice({ holdReason: 'account_unverified' });

  expect(screen.queryByText(/bank account/)).toBeNull();
});

it('leads to the bank account after a return that disabled it', () => {
  const { getCurrentRoute } = renderNotice({ returnedCents: 194_000, holdReason: 'account_disabled' });

  expect(screen.getByText(/Your bank returned \$1,940\.00\./)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Add a bank account' }));

  expect(getCurrentRoute().name).toBe('BankAccount');
});

it('leads to support after a return from an account that is still verified', () => {
  const { getCurrentRoute } = renderNotice({ returnedCents: 194_000 });

  fireEvent.press(screen.getByRole('button', { name: 'Message us' }));

  expect(getCurrentRoute().name).toBe('Support');
});

it('offers no action while staff verify a new account', () => {
  renderNotice({ heldCents: 97_000, holdReason: 'account_unverified' });

  expect(screen.getByText(/\$970\.00 is on hold\. We’re verifying your new bank account/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

it('promises no resend of a payout returned as a duplicate', () => {
  renderNotice({ returnedCents: 194_000, duplicateCents: 194_000, holdReason: 'account_unverified' });

  expect(screen.getByText(/Your bank returned \$1,940\.00 as a duplicate\./)).toBeOnTheScreen();
  expect(screen.queryByText(/send the full amount/)).toBeNull();
});

it('leaves a duplicate out of the amount that it promises to send again', () => {
  renderNotice({ returnedCents: 291_000, duplicateCents: 194_000, holdReason: 'account_disabled' });

  expect(screen.getByText(/Your bank returned \$970\.00\. Add a working account/)).toBeOnTheScreen();
});
