import { StyleSheet } from 'react-native';

import { Text } from '../../../components/ui';
import { getShownCents, isPosted } from '../../../utils/fuelCards';
import { formatCents } from '../../../utils/money';

/** The amount, struck through if it was never billed. A declined open amount has none. */
export function TransactionAmount({ transaction, variant = 'amount' }) {
  const cents = getShownCents(transaction);
  if (cents === null) return null;

  const isUnbilled = !isPosted(transaction) && transaction.status !== 'pending';
  return (
    <Text
      variant={variant}
      color={isPosted(transaction) ? 'text' : 'textSecondary'}
      style={isUnbilled && styles.struck}
    >
      {formatCents(cents)}
    </Text>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
