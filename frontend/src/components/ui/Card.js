import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Aligns a divider with the text of a row that starts with a tile. */
const TILE_INSET = spacing.lg + sizes.tile + spacing.md;

export function Divider({ inset = 0 }) {
  return <PaperDivider bold style={{ marginLeft: inset }} />;
}

/** A small uppercase heading, with a `LinkButton` or a short text at its right. */
export function SectionHeader({ title, trailing, style }) {
  const styles = useStyles();

  return (
    <Row justify="space-between" style={style}>
      <Text variant="label" role="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      {typeof trailing === 'string' ? <Text variant="secondary">{trailing}</Text> : trailing}
    </Row>
  );
}

/** A white card. With `padded={false}` its children reach the edges. */
export function Card({ title, trailing, padded = true, onPress, style, children, ...props }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.card, padded && styles.padded, style]} {...props}>
      {title ? <SectionHeader title={title} trailing={trailing} style={!padded && styles.edgeHeader} /> : null}
      {children}
    </Container>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ dividerInset = TILE_INSET, children, ...props }) {
  return (
    <Card padded={false} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider inset={dividerInset} /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a `ListCard`, for virtualized lists. */
export function CardSegment({ isFirst, isLast, hasDivider = !isFirst, dividerInset = TILE_INSET, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {hasDivider ? <Divider inset={dividerInset} /> : null}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  edgeHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: 2, zIndex: 1 },
  sectionTitle: { flexShrink: 1 },
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
