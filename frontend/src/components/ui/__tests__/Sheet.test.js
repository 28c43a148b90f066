import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';

import '../../../i18n';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { Sheet } from '../Sheet';

const mockModal = { present: jest.fn(), dismiss: jest.fn() };

// Unlike the shared mock, this one calls `onDismiss` only when the test ends the closing animation.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = require('react');
  return {
    BottomSheetModal({ ref }) {
      useImperativeHandle(ref, () => mockModal);
      return null;
    },
    BottomSheetScrollView: () => null,
  };
});

const onClose = jest.fn();
const createSheet = (visible) => <Sheet visible={visible} onClose={onClose} title="Add a paper" />;
const endClosingAnimation = () => act(() => screen.UNSAFE_getByType(BottomSheetModal).props.onDismiss());

beforeEach(() => {
  jest.clearAllMocks();
  render(createSheet(true), { wrapper: ThemeProvider });
});

it('calls onClose when the user swipes the sheet away', () => {
  endClosingAnimation();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(mockModal.present).toHaveBeenCalledTimes(1);
});

it('opens after the closing animation when it became visible during it', () => {
  screen.rerender(createSheet(false));
  screen.rerender(createSheet(true));
  mockModal.present.mockClear();

  endClosingAnimation();

  expect(mockModal.present).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});
