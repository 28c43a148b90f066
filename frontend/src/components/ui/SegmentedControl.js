import { Pressable, View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Text } from './Text';

/** @param {{ value: string, label: string }[]} props.options */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flexGrow: 1, minHeight: sizes.target, paddingVertical: spacing.xs },
  pressed: { opacity: 0.7 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radius.pill },
  selected: { backgroundColor: colors.primary },
}));
