import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Text } from '../../../components/ui';
import { TRANSACTION_STYLES } from '../../../constants/fuelCards';
import { ROUTES } from '../../../constants/routes';
import { useDates } from '../../../hooks/useDates';
import { findMainFuelLine, formatGallons, getShownCents } from '../../../utils/fuelCards';
import { formatCents, formatMills } from '../../../utils/money';
import { formatCityAndState, joinParts } from '../../../utils/text';
import { TransactionAmount } from './TransactionAmount';

function describeTransaction(transaction, t) {
  const { declineReason, declinedProduct } = transaction;
  if (declineReason)
    return t(`fuelCard.decline.${declineReason}.short`, { product: t(`fuelCard.productNoun.${declinedProduct}`) });

  const line = findMainFuelLine(transaction);
  if (!line) return formatCityAndState(transaction);
  const gallons = formatGallons(line.milligallons);
  return line.cardPriceMills === null
    ? t('fuelCard.gallons', { gallons })
    : t('fuelCard.gallonsAt', { gallons, price: formatMills(line.cardPriceMills) });
}

function TransactionOutcome({ transaction: { status, savingsCents } }) {
  const { t } = useTranslation();

  if (status !== 'settled') {
    return (
      <Badge label={t(`fuelCard.transactionStatus.${status}`)} tone={TRANSACTION_STYLES[status].tone} showDot={false} />
    );
  }
  return savingsCents > 0 ? (
    <Text variant="captionStrong" color="success" align="right">
      {t('fuelCard.charges.saved', { amount: formatCents(savingsCents) })}
    </Text>
  ) : null;
}

export function TransactionRow({ transaction, showsCard = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const day = dates.toDate(transaction.at) === dates.today ? t('dates.today') : dates.formatDate(transaction.at);

  return (
    <ListRow
      {...TRANSACTION_STYLES[transaction.status]}
      title={transaction.stationName}
      subtitle={joinParts(day, describeTransaction(transaction, t))}
      value={getShownCents(transaction) === null ? null : <TransactionAmount transaction={transaction} />}
      trailing={<TransactionOutcome transaction={transaction} />}
      showChevron={false}
      onPress={() => navigation.navigate(ROUTES.FuelTransaction, { transactionId: transaction.id })}
    >
      {showsCard ? <Text variant="caption">{t('fuelCard.charges.card', { last4: transaction.cardLast4 })}</Text> : null}
    </ListRow>
  );
}
