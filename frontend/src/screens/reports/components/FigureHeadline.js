import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text } from '../../../components/ui';

function chooseTone(change, goodDirection) {
  if (change === 0 || !goodDirection) return 'neutral';
  return Math.sign(change) === goodDirection ? 'success' : 'warning';
}

/**
 * A card's label and main figure, with its change on the period before.
 *
 * @param {number | null} props.change Null when the periods cannot be compared.
 * @param {'percent' | 'days'} props.changeUnit
 * @param {1 | -1} [props.goodDirection] The sign of a welcome change. Without it, a change is neutral.
 */
export function FigureHeadline({ title, value, variant = 'total', change, changeUnit, goodDirection, comparison }) {
  const { t } = useTranslation();
  const direction = { 1: 'up', '-1': 'down' }[Math.sign(change)];

  return (
    <Column gap="xs">
      <Text variant="label" role="heading">
        {title}
      </Text>
      <Text variant={variant} adjustsFontSizeToFit numberOfLines={variant === 'hero' ? 1 : undefined}>
        {value}
      </Text>
      <Row gap="sm" wrap>
        {change === null ? null : (
          <Badge
            label={
              direction
                ? t(`reports.change.${direction}`, { amount: t(`reports.${changeUnit}`, { count: Math.abs(change) }) })
                : t('reports.change.none')
            }
            tone={chooseTone(change, goodDirection)}
            icon={direction && `trending-${direction}`}
            showDot={false}
          />
        )}
        <Text variant="caption">{comparison}</Text>
      </Row>
    </Column>
  );
}
