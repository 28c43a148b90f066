import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  Column,
  IconTile,
  KeyValueTable,
  ListSkeleton,
  QueryState,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { TRANSACTION_STYLES } from '../../constants/fuelCards';
import { useDates } from '../../hooks/useDates';
import { useFuelTransaction } from '../../hooks/useFuelCards';
import { isPosted } from '../../utils/fuelCards';
import { formatCityAndState, joinParts } from '../../utils/text';
import { ReceiptCard } from './components/ReceiptCard';
import { TransactionAmount } from './components/TransactionAmount';
import { TransactionLines } from './components/TransactionLines';
import { TransactionNotice } from './components/TransactionNotice';

function TransactionDetails({ transaction }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { status, invoiceNumber } = transaction;
  const { icon, tone } = TRANSACTION_STYLES[status];

  return (
    <>
      <Card style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={56} round />
        <Column>
          <Text variant="title" align="center">
            {transaction.stationName}
          </Text>
          <Text variant="secondary" align="center">
            {joinParts(formatCityAndState(transaction), dates.formatDateTime(transaction.at))}
          </Text>
        </Column>
        <TransactionAmount transaction={transaction} variant="hero" />
        <Badge label={t(`fuelCard.transactionStatus.${status}`)} tone={status === 'settled' ? 'success' : tone} />
      </Card>
      <TransactionNotice transaction={transaction} />
      <TransactionLines transaction={transaction} />
      {isPosted(transaction) || status === 'pending' ? <ReceiptCard transaction={transaction} /> : null}
      <KeyValueTable
        rows={[
          { label: t('fuelCard.detail.card'), value: `•••• ${transaction.cardLast4}`, mono: true },
          invoiceNumber && { label: t('fuelCard.detail.invoice'), value: invoiceNumber, mono: true },
        ]}
      />
    </>
  );
}

export function TransactionScreen({ route }) {
  const { t } = useTranslation();
  const query = useFuelTransaction(route.params.transactionId);

  return (
    <Screen header={<ScreenHeader title={t('fuelCard.detail.title')} />} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<ListSkeleton showHero rowCount={3} />}>
        {(transaction) => <TransactionDetails transaction={transaction} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
});
