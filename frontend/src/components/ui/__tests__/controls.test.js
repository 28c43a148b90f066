import { act, fireEvent, screen } from '@testing-library/react-native';

import { AmountField, Button, CodeField, confirmAction, RichText, Text } from '..';
import { renderWithProviders } from '../../../testing/renderWithProviders';

it('ignores presses on a loading button', () => {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Submit" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  ['3212', [['$3,212.00']]],
  ['123,00', []],
])('reformats the amount %p on blur only if it is valid', (value, expectedCalls) => {
  const onChangeText = jest.fn();
  renderWithProviders(<AmountField label="Amount" value={value} onChangeText={onChangeText} />);

  fireEvent(screen.getByLabelText('Amount'), 'blur');

  expect(onChangeText.mock.calls).toEqual(expectedCalls);
});

it('completes a code that is pasted with spaces', () => {
  const onComplete = jest.fn();
  renderWithProviders(<CodeField label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />);

  fireEvent.changeText(screen.getByLabelText('Code'), ' 481 516 ');

  expect(onComplete).toHaveBeenCalledWith('481516');
});

it("keeps markup in a user's value as text", () => {
  renderWithProviders(
    <Text>
      <RichText i18nKey="auth.code.sentTo" values={{ email: "<b>o'neil</b> & co/op" }} />
    </Text>,
  );

  expect(screen.getByText("<b>o'neil</b> & co/op")).toBeOnTheScreen();
});

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation on %s with %p', async (name, expected) => {
  renderWithProviders(null);
  let confirmation;
  await act(async () => {
    confirmation = confirmAction({ title: 'Delete it?', message: 'It cannot be undone.', confirmLabel: 'Delete' });
  });

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(await act(() => confirmation)).toBe(expected);
});
