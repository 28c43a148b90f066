import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../theme';

/** A decorative Ionicon. `color` is the name of a colour token. */
export function Icon({ name, size = 22, color = 'textSecondary', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
