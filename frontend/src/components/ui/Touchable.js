import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../../theme';

/** The base of every control: a pressable view with the platform's press feedback. */
export function Touchable({ role = 'button', style, children, ...props }) {
  const { colors } = useTheme();

  return (
    <TouchableRipple
      role={role}
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[styles.touchable, style]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { overflow: 'hidden' },
});
