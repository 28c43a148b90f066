import { Card, Column, ProgressBar, Row, Text } from '../../../components/ui';

const WARNING_USAGE = 0.9;

/** An amount over a bar that shows how much of a limit is used. `usage` runs from 0 to 1. */
export function UsageCard({ title, trailing, amount, amountNote, usage, usedText, remainingText, children }) {
  return (
    <Card title={title} trailing={trailing}>
      <Column gap="sm">
        <Row justify="space-between" align="baseline" wrap>
          <Text variant="total">{amount}</Text>
          {amountNote ? <Text variant="secondary">{amountNote}</Text> : null}
        </Row>
        <ProgressBar progress={usage} label={usedText} color={usage >= WARNING_USAGE ? 'warningDot' : 'primary'} />
        <Row justify="space-between" wrap>
          <Text variant="secondary">{usedText}</Text>
          <Text variant="secondary">{remainingText}</Text>
        </Row>
      </Column>
      {children}
    </Card>
  );
}
