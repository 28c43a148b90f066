import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import { useDates } from '../../hooks/useDates';
import { PickerField } from './SelectField';

/** `value`, `minDate` and `maxDate` are calendar dates, `YYYY-MM-DD`. */
export function DateField({ label, value, onChange, minDate, maxDate, ...props }) {
  const { DatePicker } = getAdapters();
  const dates = useDates();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <PickerField
        label={label}
        text={value ? dates.formatFullDate(value) : null}
        trailingIcon="calendar-clear-outline"
        onPress={openPicker}
        {...props}
      />
      <DatePicker
        visible={isOpen}
        title={label}
        value={value || dates.today}
        minDate={minDate}
        maxDate={maxDate}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
