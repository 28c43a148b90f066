import { ActivityIndicator, View } from 'react-native';

import { createStyles, radius, useTheme } from '../../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function RadioMark({ selected }) {
  const styles = useStyles();
  return <View style={[styles.mark, styles.radio, selected && styles.radioSelected]} />;
}

function CheckboxMark({ checked }) {
  const styles = useStyles();

  return (
    <View style={[styles.mark, styles.checkbox, checked && styles.filled]}>
      {checked ? <Icon name="checkmark-sharp" size={18} color="onPrimary" /> : null}
    </View>
  );
}

function SwitchMark({ value, loading, disabled }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.track, value && [styles.filled, styles.trackOn], disabled && styles.disabled]}>
      {loading ? (
        <ActivityIndicator size="small" color={value ? colors.onPrimary : colors.outline} aria-hidden />
      ) : (
        <View style={value ? styles.thumbOn : styles.thumb} />
      )}
    </View>
  );
}

/** A `ListRow` that toggles. While `loading` it keeps `value` and ignores presses. */
export function SwitchRow({ value, onValueChange, loading = false, disabled = false, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={disabled || loading}
      onPress={() => onValueChange(!value)}
      showChevron={false}
      mark={<SwitchMark value={value} loading={loading} disabled={disabled} />}
      {...props}
    />
  );
}

/** A `ListRow` that is one option of several. Give its parent `role="radiogroup"`. */
export function RadioRow({ selected, ...props }) {
  const styles = useStyles();

  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      leading={<RadioMark selected={selected} />}
      showChevron={false}
      style={selected && styles.selectedRow}
      {...props}
    />
  );
}

export function CheckboxRow({ checked, onCheckedChange, ...props }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      leading={<CheckboxMark checked={checked} />}
      onPress={() => onCheckedChange(!checked)}
      showChevron={false}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: { borderRadius: radius.pill },
  radioSelected: { borderWidth: 7, borderColor: colors.primary, backgroundColor: colors.surface },
  checkbox: { borderRadius: 7 },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  selectedRow: { backgroundColor: colors.primaryContainer },
  track: {
    width: 52,
    height: 32,
    paddingHorizontal: 2,
    justifyContent: 'center',
    alignItems: 'flex-start',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 18, height: 18, marginLeft: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumbOn: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.45 },
}));
