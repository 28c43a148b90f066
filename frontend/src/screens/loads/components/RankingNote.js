import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '../../../components/ui';
import { calculateCostPerMileCents } from '../../../utils/loads';
import { formatCents } from '../../../utils/money';
import { ChangeCostsButton } from './ChangeCostsButton';

/** Says how the list is ordered. `estimate` is that of any listed load. */
export function RankingNote({ estimate }) {
  const { t } = useTranslation();

  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="secondary">
          {t('loads.ranking', { amount: formatCents(calculateCostPerMileCents(estimate)) })}
        </Text>
      </Column>
      <ChangeCostsButton />
    </Row>
  );
}
