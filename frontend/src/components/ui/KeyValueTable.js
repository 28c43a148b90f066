import { StyleSheet, View } from 'react-native';

import { spacing, TONES, useTheme } from '../../theme';
import { Card, Divider } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

export function KeyValueRow({ label, value, valueColor = 'text', mono = false }) {
  return (
    <Row accessible justify="space-between" style={styles.row}>
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant={mono ? 'mono' : 'bodyStrong'} color={valueColor} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

/** The tinted last line of a card that has `padded={false}`. */
export function TotalRow({ label, value, tone = 'info' }) {
  const { colors } = useTheme();
  const { text, container } = TONES[tone];

  return (
    <Row accessible justify="space-between" wrap style={[styles.total, { backgroundColor: colors[container] }]}>
      <Text variant="bodyStrong" color={text} style={styles.totalLabel}>
        {label}
      </Text>
      <Text variant="total" color={text} style={styles.totalValue}>
        {value}
      </Text>
    </Row>
  );
}

/**
 * @param {{ label: string, value: string, valueColor?: string, mono?: boolean, dividerAfter?: boolean }[]} props.rows
 *   Falsy entries are skipped.
 * @param {{ label: string, value: string, tone?: string }} [props.total]
 * @param {boolean} [props.divided] Draws a divider between all rows.
 */
export function KeyValueTable({ rows, total, divided = false, ...cardProps }) {
  const visibleRows = rows.filter(Boolean);

  return (
    <Card padded={false} {...cardProps}>
      <View style={styles.rows}>
        {visibleRows.map(({ dividerAfter = divided, ...row }, index) => (
          <View key={index} style={styles.entry}>
            <KeyValueRow {...row} />
            {dividerAfter && index < visibleRows.length - 1 ? <Divider /> : null}
          </View>
        ))}
      </View>
      {total ? <TotalRow {...total} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.lg, paddingVertical: 10, gap: spacing.xs },
  entry: { gap: spacing.xs },
  row: { paddingVertical: spacing.xs },
  label: { flex: 1 },
  value: { maxWidth: '65%', fontVariant: ['tabular-nums'] },
  totalLabel: { flexShrink: 1 },
  totalValue: { marginLeft: 'auto' },
  total: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
