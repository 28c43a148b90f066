import { createStyles, radius, sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { surface: 'text', plain: 'primary', tonal: 'onPrimaryContainer', filled: 'onPrimary' };

/**
 * @param {string} props.label What a screen reader announces.
 * @param {'surface' | 'plain' | 'tonal' | 'filled'} [props.variant]
 */
export function IconButton({ icon, label, variant = 'surface', color, disabled = false, style, ...props }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  tonal: { backgroundColor: colors.primaryContainer },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
