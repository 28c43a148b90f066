import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Stat } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useDates } from '../../../hooks/useDates';
import { spacing } from '../../../theme';
import { describeSavingsRate, isLimitedByCredit } from '../../../utils/fuelCards';
import { formatCents } from '../../../utils/money';

export function CardFigures({ card, isOneOfSeveral }) {
  const { t } = useTranslation();
  const { carrier } = useAccount();
  const dates = useDates();
  const month = dates.formatPattern(dates.today, 'MMM');

  function describeAvailability() {
    if (card.status === 'locked') return t('fuelCard.figures.whileLocked');
    if (carrier.status !== 'verified') return t('fuelCard.figures.accountInactive');
    if (isLimitedByCredit(card)) return t('fuelCard.figures.limitedByCredit');
    return t('fuelCard.figures.ofDailyLimit', { amount: formatCents(card.dailyLimitCents) });
  }

  return (
    <Row align="stretch" wrap style={styles.row}>
      <Card accessible style={styles.figure}>
        <Stat
          label={t(isOneOfSeveral ? 'fuelCard.figures.savedOnCard' : 'fuelCard.figures.saved', { month })}
          value={formatCents(card.monthSavingsCents)}
          valueColor={card.monthSavingsCents > 0 ? 'success' : 'text'}
          caption={describeSavingsRate(card.monthSavingsCents, card.monthDieselMilligallons, t)}
        />
      </Card>
      <Card accessible style={styles.figure}>
        <Stat
          label={t('fuelCard.figures.available')}
          value={formatCents(card.availableCents)}
          caption={describeAvailability()}
        />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.md },
  figure: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', paddingVertical: spacing.md },
});
