import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A small label over a large value. Set `onGradient` inside a `HeroCard`. */
export function Stat({ label, value, caption, valueColor, valueVariant, trailing, onGradient = false }) {
  const secondaryColor = onGradient ? 'onGradientSecondary' : 'textSecondary';

  return (
    <Column>
      <Text variant="caption" color={secondaryColor}>
        {label}
      </Text>
      <Row gap="sm" justify="space-between" wrap>
        <Text
          variant={valueVariant ?? (onGradient ? 'amount' : 'total')}
          color={valueColor ?? (onGradient ? 'onGradient' : 'text')}
        >
          {value}
        </Text>
        {trailing}
      </Row>
      {caption ? (
        <Text variant="caption" color={secondaryColor}>
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

/** `Stat`s side by side, with a rule between them. With `shrinksLastOnly`, the others keep their width. */
export function StatRow({ onGradient = false, shrinksLastOnly = false, children }) {
  const styles = useStyles();
  const cells = Children.toArray(children);

  return (
    <Row align="stretch" gap={shrinksLastOnly ? 'sm' : 'md'}>
      {cells.map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <View style={onGradient ? styles.gradientRule : styles.rule} /> : null}
          <View style={[styles.cell, shrinksLastOnly && child !== cells.at(-1) && styles.rigidCell]}>{child}</View>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { flexGrow: 1, flexShrink: 1 },
  rigidCell: { flexShrink: 0 },
  rule: { width: 1, backgroundColor: colors.divider },
  gradientRule: { width: 1, backgroundColor: colors.onGradient, opacity: 0.2 },
}));
