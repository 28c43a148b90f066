import { Pressable, ScrollView, View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** @param {'radio' | 'checkbox' | 'button'} [props.role] `button` for a chip that opens a sheet. */
export function Chip({ label, selected = false, icon, trailingIcon, role = 'radio', ...props }) {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';

  return (
    <Pressable role={role} aria-checked={role === 'button' ? undefined : selected} style={styles.target} {...props}>
      {({ pressed }) => (
        <View style={[styles.chip, selected && styles.selected, pressed && styles.pressed]}>
          {icon ? <Icon name={icon} size={16} color={color} /> : null}
          <Text variant="secondaryStrong" color={color}>
            {label}
          </Text>
          {trailingIcon ? <Icon name={trailingIcon} size={16} color={color} /> : null}
        </View>
      )}
    </Pressable>
  );
}

/** Chips that scroll sideways to the edges of a padded screen or, with `wrap`, flow onto more lines. */
export function ChipRow({ label, wrap = false, children }) {
  const styles = useStyles();

  if (wrap) {
    return (
      <View role="group" aria-label={label} style={styles.wrappingRow}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.target, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    minWidth: sizes.target,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  pressed: { opacity: 0.7 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
