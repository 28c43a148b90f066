import { StyleSheet, View } from 'react-native';

import { sizes, TONES, useTheme } from '../../theme';
import { getInitials } from '../../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

function Tile({ tone, size, round, children }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.3) };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[TONES[tone].container] }]} aria-hidden>
      {children}
    </View>
  );
}

export function IconTile({ icon, tone = 'info', size = sizes.tile, round = false }) {
  return (
    <Tile tone={tone} size={size} round={round}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={TONES[tone].text} />
    </Tile>
  );
}

/** The initials of `name`, or a literal `text` such as a credit grade. Hidden from screen readers. */
export function Monogram({ name, text, tone = 'neutral', size = sizes.tile, round = false }) {
  const scale = text ? 0.45 : 0.35;

  return (
    <Tile tone={tone} size={size} round={round}>
      <Text
        variant="secondaryStrong"
        color={TONES[tone].text}
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: Math.round(size * scale), lineHeight: Math.round(size * 0.6) }}
      >
        {text ?? getInitials(name)}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
