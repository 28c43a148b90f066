import { StyleSheet } from 'react-native';

import { Text } from '../../../components/ui';
import { getShownCents, isPosted } from '../../../utils/fuelCards';
import { formatCents } from '../../../utils/money';

/** The amount, struck through if it was never billed. A declined open amount has none. */
export function TransactionAmount({ transaction, variant = 'amount' }) {
  const cents = getShownCents(transaction);
  if (cents === null) return null;

  const isDropped = !isPosted(transaction) && transaction.status !== 'pending';
  return (
    <Text
      variant={variant}
      color={isPosted(transaction) ? 'text' : 'textSecondary'}
      style={isDropped && styles.dropped}
    >
      {formatCents(cents)}
    </Text>
  );
}

const styles = StyleSheet.create({
  dropped: { textDecorationLine: 'line-through' },
});
