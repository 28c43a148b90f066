import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Row, Sheet, Text, Touchable } from '../../../frontend/src/components/ui';
import { createStyles, radius } from '../../../frontend/src/theme';
import { DATE_FORMAT } from '../../../frontend/src/utils/dates';

const DAYS_PER_WEEK = 7;

function Day({ day, isSelected, isDisabled, onPress }) {
  const styles = useStyles();
  const enabledColor = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={day.format('MMMM D, YYYY')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <Text color={isDisabled ? 'outline' : enabledColor}>{day.date()}</Text>
    </Touchable>
  );
}

function Calendar({ value, minDate, maxDate, onSelect }) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() => dayjs(value).locale(i18n.language).startOf('month'));
  const days = Array.from({ length: month.daysInMonth() }, (_, index) => month.add(index, 'day'));

  return (
    <>
      <Row justify="space-between">
        <IconButton icon="chevron-back" label="Previous month" onPress={() => setMonth(month.subtract(1, 'month'))} />
        <Text variant="bodyStrong">{month.format('MMMM YYYY')}</Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => setMonth(month.add(1, 'month'))} />
      </Row>
      <View style={styles.grid}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <View key={index} style={styles.cell}>
            <Text variant="label">{month.day(index).format('dd')}</Text>
          </View>
        ))}
        <View style={{ width: `${(month.day() * 100) / DAYS_PER_WEEK}%` }} />
        {days.map((day) => {
          const date = day.format(DATE_FORMAT);
          return (
            <Day
              key={date}
              day={day}
              isSelected={date === value}
              isDisabled={Boolean((minDate && date < minDate) || (maxDate && date > maxDate))}
              onPress={() => onSelect(date)}
            />
          );
        })}
      </View>
    </>
  );
}

/** Stands in for the platform's calendar, which draws nothing in a browser. */
export function FakeDatePicker({ visible, title, onChange, onClose, ...props }) {
  function selectDate(date) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={title}>
      <Calendar {...props} onSelect={selectDate} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', minHeight: 7 * 44 },
  cell: { width: '14.28%', height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  selected: { backgroundColor: colors.primary },
}));
