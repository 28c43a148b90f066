import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Sheet } from '../../components/ui';
import { useTheme } from '../../theme';
import { DATE_FORMAT } from '../../utils/dates';

function getPickerProps({ value, minDate, maxDate, onChange, onClose }) {
  return {
    mode: 'date',
    // Noon exists in every time zone, whatever its daylight-saving rules.
    value: dayjs(value).hour(12).toDate(),
    minimumDate: minDate ? dayjs(minDate).startOf('day').toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
    onValueChange: (_event, date) => {
      onChange(dayjs(date).format(DATE_FORMAT));
      onClose();
    },
    onDismiss: onClose,
  };
}

function AndroidDatePicker({ visible, ...props }) {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(getPickerProps(props)));

  useEffect(() => {
    if (visible) openDialog();
  }, [visible]);

  return null;
}

function IosDatePicker({ visible, title, ...props }) {
  const { i18n } = useTranslation();
  const { colors, dark } = useTheme();

  return (
    <Sheet visible={visible} onClose={props.onClose} title={title}>
      <DateTimePicker
        {...getPickerProps(props)}
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.calendar}
      />
    </Sheet>
  );
}

/** The platform's calendar. Props: `visible`, `title`, `value`, `minDate`, `maxDate`, `onChange`, `onClose`. */
export const DatePicker = Platform.select({ ios: IosDatePicker, android: AndroidDatePicker });

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
