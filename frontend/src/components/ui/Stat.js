import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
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

/** `Stat`s side by side, with a rule between them. With `wrap`, one that does not fit goes on the next line. */
export function StatRow({ onGradient = false, wrap = false, children }) {
  const styles = useStyles();
  const cells = Children.toArray(children);
  const rule = <View style={onGradient ? styles.gradientRule : styles.rule} />;

  if (wrap) {
    return (
      <View style={styles.clip}>
        <Row align="stretch" gap="sm" wrap style={styles.wrappedRow}>
          {cells.map((child) => (
            <Row key={child.key} align="stretch" gap="sm" style={styles.cell}>
              {rule}
              <View style={styles.cell}>{child}</View>
            </Row>
          ))}
        </Row>
      </View>
    );
  }
  return (
    <Row align="stretch">
      {cells.map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? rule : null}
          <View style={styles.cell}>{child}</View>
        </Fragment>
      ))}
    </Row>
  );
}

const RULE_WIDTH = 1;

const useStyles = createStyles((colors) => ({
  cell: { flexGrow: 1, flexShrink: 1 },
  // The rule that starts each line lies outside the clip. The padding leaves room for a cell's touch target.
  clip: { overflow: 'hidden', marginVertical: -spacing.xs, paddingVertical: spacing.xs },
  wrappedRow: { marginLeft: -(RULE_WIDTH + spacing.sm) },
  rule: { width: RULE_WIDTH, backgroundColor: colors.divider },
  gradientRule: { width: RULE_WIDTH, backgroundColor: colors.onGradient, opacity: 0.2 },
}));
