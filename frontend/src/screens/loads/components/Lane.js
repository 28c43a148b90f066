import { View } from 'react-native';

import { Column, Row } from '../../../components/ui';
import { createStyles, radius, spacing } from '../../../theme';

const DOT_SIZE = 10;

/** Two stops joined by a line. */
export function Lane({ origin, destination, gap = 'xs' }) {
  const styles = useStyles();

  return (
    <Column fill>
      <Row align="stretch" gap="sm">
        <View style={styles.rail}>
          <View style={styles.dot} />
          <View style={styles.line} />
        </View>
        <Column fill style={{ paddingBottom: spacing[gap] }}>
          {origin}
        </Column>
      </Row>
      <Row align="stretch" gap="sm">
        <View style={styles.rail}>
          <View style={[styles.dot, styles.filledDot]} />
        </View>
        <Column fill>{destination}</Column>
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  rail: { width: DOT_SIZE + 2, alignItems: 'center', paddingTop: 6 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.primary },
  filledDot: { backgroundColor: colors.primary },
  line: { flex: 1, width: 1, marginTop: 2, marginBottom: -4, backgroundColor: colors.outline },
}));
