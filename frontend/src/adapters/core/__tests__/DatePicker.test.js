import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const nativePicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });

function renderPicker(visible) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  renderWithProviders(
    <DatePicker
      visible={visible}
      title="Date"
      value="2027-01-12"
      minDate="2026-10-14"
      maxDate="2027-01-12"
      {...handlers}
    />,
  );
  return { ...handlers, nativeProps: nativePicker.mock.lastCall?.[0] };
}

it('opens nothing until it is visible', () => {
  renderPicker(false);

  expect(nativePicker).not.toHaveBeenCalled();
});

it('allows the whole of the first and last days', () => {
  expect(renderPicker(true).nativeProps).toMatchObject({
    value: new Date(2027, 0, 12, 12),
    minimumDate: new Date(2026, 9, 14),
    maximumDate: new Date(2027, 0, 12, 23, 59, 59, 999),
  });
});

it("returns the chosen day of the phone's calendar, and closes", () => {
  const { nativeProps, onChange, onClose } = renderPicker(true);

  nativeProps.onValueChange({}, new Date(2027, 0, 5, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-01-05');
  expect(onClose).toHaveBeenCalled();
});
