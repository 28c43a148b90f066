import { Card, SectionHeader } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

/** The white counterpart of `HeroCard`, for money that is not on its way. */
export function FigureCard({ label, value, valueVariant = 'hero', valueColor, caption, trailing, children }) {
  return (
    <Card>
      <Column gap="xs">
        <SectionHeader title={label} trailing={trailing} />
        <Text variant={valueVariant} color={valueColor}>
          {value}
        </Text>
        <Text variant="secondary">{caption}</Text>
      </Column>
      {children}
    </Card>
  );
}
